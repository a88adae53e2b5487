import * as z from 'zod';
import { id, timestamp } from './common.schema';

export const MAX_VOICE_NOTE_SECONDS = 5 * 60;

export const voiceNote = z.object({
  id,
  jobId: id,
  memberId: id,
  memberName: z.string(),
  fileKey: id,
  seconds: z.int(),
  createdAt: timestamp,
  /** A signed address that plays it. */
  url: z.string(),
});
export type VoiceNote = z.infer<typeof voiceNote>;
