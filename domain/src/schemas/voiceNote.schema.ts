import * as z from 'zod';
import { id } from './common.schema';

export const voiceNote = z.object({ id, jobId: id });
export type VoiceNote = z.infer<typeof voiceNote>;
