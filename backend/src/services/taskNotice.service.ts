import { showWhen, showZone } from '@dormer/domain';
import type { CompanyContext } from '../context';
import type { TaskRow } from '../models/task.model';
import { notify, type Notice } from './notify.service';

/** With its zone, because editors often read it in another. */
export const showDeadline = ({ company: { timeZone } }: CompanyContext, { deadline }: TaskRow) =>
  `${showWhen(deadline, timeZone)} ${showZone(deadline, timeZone)}`;

export const tellOwners = (
  tx: CompanyContext,
  task: TaskRow,
  notice: Pick<Notice, 'title' | 'body' | 'urgent'>,
) => notify(tx, 'owners', { ...notice, kind: 'task', path: `/edits/${task.id}` });

/** Tells editors when an edit is given to them, changed or taken away. */
export async function tellEditors(tx: CompanyContext, before: TaskRow | undefined, task: TaskRow) {
  const tell = (memberId: string, title: string, more?: Partial<Notice>) =>
    notify(tx, [memberId], {
      kind: 'task',
      title,
      body: `${task.address}, due ${showDeadline(tx, task)}`,
      path: `/edits/${task.id}`,
      urgent: true,
      ...more,
    });

  const [was, is] = [before?.editorId, task.editorId];
  if (was && was !== is) {
    await tell(was, 'Edit taken off your list', {
      body: task.address,
      path: `/jobs/${task.jobId}`,
    });
  }
  if (!is) return;
  const isRestored = before?.stage === 'cancelled';
  if (was !== is) await tell(is, isRestored ? 'Edit back on your list' : 'New edit for you');
  else if (before?.deadline !== task.deadline) await tell(is, 'Edit deadline moved');
  else if (before.notes !== task.notes) await tell(is, 'Edit notes changed', { urgent: false });
}
