import * as z from 'zod';
import { id } from './common.schema';

export const invoice = z.object({ id, jobId: id });
export type Invoice = z.infer<typeof invoice>;
