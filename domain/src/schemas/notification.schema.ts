import * as z from 'zod';
import { id, timestamp } from './common.schema';

export const inboxItem = z.object({
  id,
  memberId: id,
  kind: z.string(),
  title: z.string(),
  body: z.string(),
  /** The address in the team app that it opens, such as /jobs/<id>. */
  path: z.string(),
  createdAt: timestamp,
  readAt: timestamp.nullable(),
});
export type InboxItem = z.infer<typeof inboxItem>;
