import * as z from 'zod';
import { id } from './common.schema';

export const reelScript = z.object({ id, jobId: id });
export type ReelScript = z.infer<typeof reelScript>;
