import type { Problem } from '../api/refusal';
import type { EditTask, TaskGroup, TaskState } from '../schemas/task.schema';
import { dayOf, instantAt } from './calendar';
import { addDays } from './instants';

export const REVISION_DAYS = 2;

/** What the form suggests: the morning after the shoot, or tomorrow's if the shoot is past. */
export const usualDeadline = ({ startAt }: { startAt: string }, now: string, zone: string) =>
  instantAt(addDays(dayOf(startAt > now ? startAt : now, zone), 1), '09:00', zone);

export const TASK_STATE_LABELS: Record<TaskState, string> = {
  unassigned: 'Unassigned',
  assigned: 'Assigned',
  committed: 'Committed',
  declined: 'Declined',
  done: 'Done',
  overdue: 'Overdue',
};

/** A task with no editor keeps its state past the deadline, since it still has to be given out. */
export const taskStateAt = (
  { state, deadline }: Pick<EditTask, 'state' | 'deadline'>,
  now: string,
): TaskState =>
  (state === 'assigned' || state === 'committed') && deadline <= now ? 'overdue' : state;

export const taskGroupOf = (state: TaskState): TaskGroup =>
  state === 'declined' ? 'unassigned' : state;

export const TASK_DONE: Problem = { code: 'TASK_DONE', message: 'This edit is already done.' };

/** Why a task cannot be committed to, declined or completed. */
export function taskWorkProblem({ state }: Pick<EditTask, 'state'>): Problem | undefined {
  if (state === 'done') return TASK_DONE;
  if (taskGroupOf(state) !== 'unassigned') return undefined;
  return { code: 'TASK_UNASSIGNED', message: 'This edit has no editor. Assign it first.' };
}
