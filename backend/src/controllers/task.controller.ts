import { taskStateAt, type EditTask } from '@dormer/domain';
import type { Context, MemberContext } from '../context';
import type { TaskRow } from '../models/task.model';
import { getEditQueue, listTasks } from '../services/editQueue.service';
import {
  createTask,
  getTask,
  listTasksOfJob,
  removeTask,
  updateTask,
} from '../services/task.service';
import { commitTask, completeTask, declineTask } from '../services/taskWork.service';
import type { Controller } from './controller';

const showTask = (ctx: Context, row: TaskRow): EditTask => ({
  ...row,
  state: taskStateAt(row, ctx.now()),
});

export const tasksOfJob = async (ctx: MemberContext, jobId: string) =>
  (await listTasksOfJob(ctx, jobId)).map((task) => showTask(ctx, task));

export const queue: Controller<'getEditQueue'> = getEditQueue;

export const list: Controller<'listTasks'> = async (ctx, filter) => {
  const { items, nextCursor } = await listTasks(ctx, filter);
  return { items: items.map((task) => showTask(ctx, task)), nextCursor };
};

export const get: Controller<'getTask'> = async (ctx, { id }) =>
  showTask(ctx, await getTask(ctx, id));

export const create: Controller<'createTask'> = async (ctx, draft) =>
  showTask(ctx, await createTask(ctx, draft));

export const update: Controller<'updateTask'> = async (ctx, changes) =>
  showTask(ctx, await updateTask(ctx, changes));

export const remove: Controller<'removeTask'> = (ctx, { id }) => removeTask(ctx, id);

export const commit: Controller<'commitTask'> = async (ctx, input) =>
  showTask(ctx, await commitTask(ctx, input));

export const decline: Controller<'declineTask'> = async (ctx, input) =>
  showTask(ctx, await declineTask(ctx, input));

export const complete: Controller<'completeTask'> = async (ctx, input) =>
  showTask(ctx, await completeTask(ctx, input));
