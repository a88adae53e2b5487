import * as z from 'zod';
import { id } from './common.schema';

export const editTask = z.object({ id, jobId: id });
export type EditTask = z.infer<typeof editTask>;
