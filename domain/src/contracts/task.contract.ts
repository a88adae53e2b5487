import * as z from 'zod';
import { noInput, noOutput, OWNERS, TEAM, type ContractTable } from '../api/contract';
import { byId, id, pageOf, paging } from '../schemas/common.schema';
import {
  editorLoad,
  editTask,
  OPEN_TASK_GROUPS,
  taskDecline,
  taskDraft,
  taskFilter,
  taskPromise,
} from '../schemas/task.schema';

const EDITORS = ['owner', 'editor'] as const;

export const taskContracts = {
  getEditQueue: {
    method: 'GET',
    path: '/edit-queue',
    summary: 'How many edits are open in each group, and each editor’s load',
    access: OWNERS,
    input: noInput,
    output: z.object({
      counts: z.record(z.enum(OPEN_TASK_GROUPS), z.int()),
      editors: z.array(editorLoad),
    }),
    topics: ['task', 'job', 'member'],
  },
  listTasks: {
    method: 'GET',
    path: '/tasks',
    summary: 'Edits of jobs that are not cancelled, in the queue’s order. An editor gets their own',
    access: EDITORS,
    input: taskFilter.extend(paging),
    output: pageOf(editTask),
    topics: ['task', 'job', 'member', 'file'],
  },
  getTask: {
    method: 'GET',
    path: '/tasks/:id',
    summary: 'An edit task',
    access: TEAM,
    input: byId,
    output: editTask,
    topics: ['task', 'job', 'member', 'file'],
  },
  createTask: {
    method: 'POST',
    path: '/jobs/:id/tasks',
    summary: 'Give an editor a task on a job, with a deadline in the future',
    access: OWNERS,
    input: taskDraft.extend({ id }),
    output: editTask,
    topics: ['task'],
  },
  updateTask: {
    method: 'PATCH',
    path: '/tasks/:id',
    summary: 'Assign or reassign an open task, or change its deadline or notes',
    access: OWNERS,
    input: taskDraft.partial().extend({ id }),
    output: editTask,
    topics: ['task'],
  },
  removeTask: {
    method: 'DELETE',
    path: '/tasks/:id',
    summary: 'Remove a task. Its finals stay on the job',
    access: OWNERS,
    input: byId,
    output: noOutput,
    topics: ['task'],
  },
  commitTask: {
    method: 'POST',
    path: '/tasks/:id/commit',
    summary: 'Promise a time, at or before the deadline',
    access: EDITORS,
    input: taskPromise.extend({ id }),
    output: editTask,
    topics: ['task'],
  },
  declineTask: {
    method: 'POST',
    path: '/tasks/:id/decline',
    summary: 'Hand a task back to the owners, with a reason',
    access: EDITORS,
    input: taskDecline.extend({ id }),
    output: editTask,
    topics: ['task'],
  },
  completeTask: {
    method: 'POST',
    path: '/tasks/:id/complete',
    summary: 'Finish a task that has at least one final',
    access: EDITORS,
    input: byId,
    output: editTask,
    topics: ['task'],
  },
} as const satisfies ContractTable;
