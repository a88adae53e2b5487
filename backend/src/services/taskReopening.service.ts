import { canEdit, isOwner } from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as editTaskModel from '../models/task.model';
import { listMembers } from './memberLookup.service';
import { notifyMember } from './notify.service';
import { announce } from './write';

/** Take it before changing one of the task's finals, as removing the task does. */
export const holdTask = editTaskModel.lock;

/** A photo counts toward completing an edit while it is still processing, and may then fail. */
export async function reopenIfEmpty(tx: CompanyContext, taskId: string) {
  const task = await editTaskModel.find(tx, taskId);
  if (task?.state !== 'done' || task.finalCount > 0) return;

  const members = await listMembers(tx);
  const editor = members.filter(canEdit).find(({ id }) => id === task.editorId);
  await editTaskModel.update(tx, taskId, {
    state: editor ? 'assigned' : 'unassigned',
    editorId: editor?.id ?? null,
    committedAt: null,
    completedAt: null,
  });
  await announce(tx, 'task.updated', { taskId, jobId: task.jobId });
  if (task.stage === 'cancelled') return;

  for (const member of members.filter((each) => each === editor || isOwner(each))) {
    await notifyMember(tx, member, {
      kind: 'task',
      title: 'An edit is open again',
      body: `${task.address}: none of its finals could be read.`,
      path: `/edits/${taskId}`,
      urgent: !editor || member === editor,
    });
  }
}
