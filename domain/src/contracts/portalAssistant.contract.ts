import * as z from 'zod';
import type { ContractTable } from '../api/contract';
import { bookingDraft, bookingProposal, chatMessage } from '../schemas/booking.schema';
import { id, timestamp } from '../schemas/common.schema';
import { onPortal } from '../schemas/company.schema';

export const portalAssistantContracts = {
  chatToBook: {
    method: 'POST',
    path: '/portal/:slug/assistant',
    summary: 'Say something to the booking assistant, which fills a draft and never books',
    access: 'visitor',
    input: onPortal.extend({
      message: chatMessage,
      conversationId: id.nullish(),
      /** What the form holds now, in place of what the conversation has gathered. */
      draft: bookingDraft.partial().optional(),
    }),
    output: z.object({
      conversationId: id,
      reply: z.string(),
      draft: bookingDraft
        .extend({ accessNotes: z.string().nullish(), startAt: timestamp })
        .partial(),
      slots: z.array(timestamp),
      proposal: bookingProposal.optional(),
    }),
    notAtomic: true,
    replyKeptDays: 1,
  },
} as const satisfies ContractTable;
