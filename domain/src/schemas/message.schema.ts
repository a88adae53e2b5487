import * as z from 'zod';
import { id, timestamp } from './common.schema';

export const GENERAL_THREAD = 'general';
export const MAX_MESSAGE_LENGTH = 4000;

export const teamMessage = z.object({
  id,
  companyId: id,
  threadId: z.string(),
  /** 1, 2, 3… in its thread, with no gaps. */
  number: z.int(),
  memberId: id,
  memberName: z.string(),
  body: z.string(),
  /** What the sender's device called it, so that it knows its own message if the reply is lost. */
  draftId: id.nullable(),
  sentAt: timestamp,
});
export type TeamMessage = z.infer<typeof teamMessage>;

export const messageThread = z.object({
  /** `general`, or a job's id. */
  id: z.string(),
  title: z.string(),
  unread: z.int(),
  latest: teamMessage.pick({ memberName: true, body: true, sentAt: true }).nullable(),
});
export type MessageThread = z.infer<typeof messageThread>;
