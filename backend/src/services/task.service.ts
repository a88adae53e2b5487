import {
  canEdit,
  found,
  MAX_TASKS_PER_JOB,
  plural,
  Refusal,
  TASK_DONE,
  type Parsed,
  type Stage,
} from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as editTaskModel from '../models/task.model';
import type { TaskChanges } from '../models/task.model';
import { changeFiles } from './final.service';
import { holdSchedule, lockJob } from './job.service';
import { getMember } from './memberLookup.service';
import { notify } from './notify.service';
import { tellEditors } from './taskNotice.service';
import { announce, write } from './write';

export const listTasksOfJob = editTaskModel.listForJob;

export const getTask = async (ctx: CompanyContext, id: string) =>
  found(await editTaskModel.find(ctx, id), 'edit');

/** Reads a task and keeps others from changing it until the transaction ends. */
export async function lockTask(tx: CompanyContext, id: string) {
  await editTaskModel.lock(tx, id);
  return getTask(tx, id);
}

async function announced(tx: CompanyContext, taskId: string) {
  const task = await getTask(tx, taskId);
  await announce(tx, 'task.updated', { taskId, jobId: task.jobId });
  return task;
}

/** Saves changes to a locked task, and tells the team's devices. */
export async function saveTask(tx: CompanyContext, id: string, changes: TaskChanges) {
  await editTaskModel.update(tx, id, changes);
  return announced(tx, id);
}

export function checkNotCancelled({ stage }: { stage: Stage }) {
  if (stage === 'cancelled') throw new Refusal('JOB_CANCELLED', 'This job has been cancelled.');
}

function checkDeadline(tx: CompanyContext, deadline: string) {
  if (deadline > tx.now()) return;
  throw Refusal.ofField('DEADLINE_PASSED', 'deadline', 'The deadline must be in the future.');
}

async function checkEditor(tx: CompanyContext, editorId: string) {
  // Roles change under the same lock, so nobody is given work while they are being removed.
  await holdSchedule(tx);
  if (canEdit(await getMember(tx, editorId, 'editor'))) return;
  throw Refusal.ofField('NOT_AN_EDITOR', 'editorId', 'A photographer cannot be given an edit.');
}

export async function addTask(
  tx: CompanyContext,
  values: Parameters<typeof editTaskModel.insert>[1],
) {
  checkNotCancelled(await lockJob(tx, values.jobId));
  if ((await listTasksOfJob(tx, values.jobId)).length >= MAX_TASKS_PER_JOB) {
    throw new Refusal('TOO_MANY_TASKS', `A job can have at most ${MAX_TASKS_PER_JOB} edits.`);
  }
  return announced(tx, (await editTaskModel.insert(tx, values)).id);
}

export function createTask(ctx: CompanyContext, { id: jobId, ...draft }: Parsed<'createTask'>) {
  return write(ctx, async (tx) => {
    await checkEditor(tx, draft.editorId);
    checkDeadline(tx, draft.deadline);
    const task = await addTask(tx, { ...draft, jobId });
    await tellEditors(tx, undefined, task);
    return task;
  });
}

export function updateTask(ctx: CompanyContext, { id, ...draft }: Parsed<'updateTask'>) {
  return write(ctx, async (tx) => {
    if (draft.editorId) await checkEditor(tx, draft.editorId);
    const before = await lockTask(tx, id);
    checkNotCancelled(before);
    if (before.state === 'done') throw Refusal.of(TASK_DONE);

    const { editorId = before.editorId, deadline = before.deadline } = draft;
    const isNewEditor = editorId !== before.editorId;
    const hasNewTerms = isNewEditor || deadline !== before.deadline;
    if (hasNewTerms) checkDeadline(tx, deadline);
    const needsNewPromise = isNewEditor || (before.committedAt ?? deadline) > deadline;

    const task = await saveTask(tx, id, {
      ...draft,
      missReported: before.missReported && !hasNewTerms,
      ...(needsNewPromise && { state: 'assigned', committedAt: null }),
    });
    await tellEditors(tx, before, task);
    return task;
  });
}

/** Its finals stay on the job, without it. */
export async function removeTask(ctx: CompanyContext, id: string) {
  await changeFiles(ctx, (await getTask(ctx, id)).jobId, async (tx) => {
    const task = await lockTask(tx, id);
    await editTaskModel.remove(tx, id);
    if (task.state !== 'done') await tellEditors(tx, task, { ...task, editorId: null });
    await announce(tx, 'task.updated', { taskId: id, jobId: task.jobId });
  });
}

/** Returns an editor's open tasks to the owner, for when they can no longer do them. */
export async function releaseTasks(tx: CompanyContext, editorId: string) {
  const inQueue = await editTaskModel.listOpen(tx, { editorId }, tx.now());
  for (const released of await editTaskModel.unassignOpen(tx, editorId)) {
    await announce(tx, 'task.updated', released);
  }
  if (!inQueue[0]) return;
  await notify(tx, 'owners', {
    kind: 'task',
    title: `${plural(inQueue.length, 'edit')} to give out again`,
    body: `${inQueue[0].editorName} no longer edits for you.`,
    path: '/edits',
    urgent: true,
  });
}
