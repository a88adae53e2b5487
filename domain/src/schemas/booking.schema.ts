import * as z from 'zod';
import { id, requiredText, timestamp } from './common.schema';
import { jobDraft } from './job.schema';
import { MAX_SERVICES } from './service.schema';

/** Four weeks, which is one page of the portal's calendar. */
export const CALENDAR_DAYS = 28;
export const MAX_CHAT_CHARACTERS = 1000;
export const MAX_CHAT_MESSAGES = 20;

export const openDays = z.object({
  days: z.array(z.object({ day: z.iso.date(), slots: z.array(timestamp) })),
});

/** What a client fills in, by form or by chat. */
export const bookingDraft = jobDraft.pick({
  serviceIds: true,
  address: true,
  sqft: true,
  accessNotes: true,
  startAt: true,
});
export type BookingDraft = z.infer<typeof bookingDraft>;

export const chatMessage = requiredText(MAX_CHAT_CHARACTERS, 'Type a message');

const chatTurn = z.object({
  from: z.enum(['client', 'assistant']),
  text: z.string(),
  at: timestamp,
});
export type ChatTurn = z.infer<typeof chatTurn>;

export const bookingProposal = z.object({
  address: z.string(),
  serviceIds: z.array(id),
  sqft: z.int().nullish(),
  startAt: timestamp,
  quoteTotal: z.int(),
});
export type BookingProposal = z.infer<typeof bookingProposal>;

export const bookingConversation = z.object({
  id,
  companyId: id,
  clientEmail: z.string().nullable(),
  turns: z.array(chatTurn),
  proposedJobId: id.nullable(),
  state: z.enum(['open', 'quoted', 'confirmed', 'abandoned']),
});

export const skippedServices = z.object({
  memberId: id,
  serviceIds: z.array(id).max(MAX_SERVICES),
});
