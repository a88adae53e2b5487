import * as z from 'zod';
import { id } from './common.schema';

export const mediaFile = z.object({ id, jobId: id });
export type MediaFile = z.infer<typeof mediaFile>;
