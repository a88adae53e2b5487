import * as z from 'zod';
import { day, id, instant, requiredText, text, timestamp } from './common.schema';

export const MAX_TASKS_PER_JOB = 500;

/** A task has no editor when it is `declined`, or `unassigned`: a revision, or one handed back. */
const taskState = z.enum(['unassigned', 'assigned', 'committed', 'declined', 'done', 'overdue']);
export type TaskState = z.infer<typeof taskState>;

/** The queue's groups, in its order. */
export const OPEN_TASK_GROUPS = ['unassigned', 'overdue', 'assigned', 'committed'] as const;
export const taskGroup = z.enum([...OPEN_TASK_GROUPS, 'done']);
export type TaskGroup = z.infer<typeof taskGroup>;

export const taskDraft = z.object({
  editorId: z.guid('Choose an editor').toLowerCase(),
  deadline: instant,
  notes: text(4000).optional(),
});
export type TaskDraft = z.infer<typeof taskDraft>;

export const taskPromise = z.object({ committedAt: instant });
export const taskDecline = z.object({ reason: requiredText(1000, 'Say why you cannot take it') });

/** With neither `group` nor `day`, the open tasks. */
export const taskFilter = z.object({
  group: taskGroup.optional(),
  editorId: id.optional(),
  /** Due on this day, done or not. Today also has what is still open from before. */
  day: day.optional(),
});
export type TaskFilter = z.infer<typeof taskFilter>;

export const editTask = z.object({
  id,
  jobId: id,
  address: z.string(),
  editorId: id.nullable(),
  editorName: z.string().nullable(),
  deadline: timestamp,
  notes: z.string(),
  state: taskState,
  committedAt: timestamp.nullable(),
  completedAt: timestamp.nullable(),
  declinedById: id.nullable(),
  declinedByName: z.string().nullable(),
  declineReason: z.string().nullable(),
  /** The photo that a client wants changed. Its name stays if the file is deleted. */
  revisionFileId: id.nullable(),
  revisionFileName: z.string().nullable(),
  /** Its finals, without those that failed. */
  finalCount: z.int(),
});
export type EditTask = z.infer<typeof editTask>;

export const editorLoad = z.object({
  id,
  name: z.string(),
  open: z.int(),
  dueToday: z.int(),
  overdue: z.int(),
});
export type EditorLoad = z.infer<typeof editorLoad>;
