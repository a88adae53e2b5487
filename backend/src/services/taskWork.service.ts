import {
  addMinutes,
  plural,
  Refusal,
  taskWorkProblem,
  worksTask,
  type Parsed,
} from '@dormer/domain';
import type { MemberContext } from '../context';
import { checkNotCancelled, lockTask, saveTask } from './task.service';
import { showDeadline, tellOwners } from './taskNotice.service';
import { write } from './write';

// "Now", picked on a device, is a little in the past by the time that it arrives.
const PROMISE_GRACE_MINUTES = 5;

async function lockOwnTask(tx: MemberContext, id: string) {
  const task = await lockTask(tx, id);
  if (!worksTask(tx.member, task)) {
    throw new Refusal('NOT_ALLOWED', 'Only an owner or this edit’s editor can do that.');
  }
  checkNotCancelled(task);
  const problem = taskWorkProblem(task);
  if (problem) throw Refusal.of(problem);
  return task;
}

export function commitTask(ctx: MemberContext, { id, committedAt }: Parsed<'commitTask'>) {
  const refuse = (code: string, message: string) => Refusal.ofField(code, 'committedAt', message);
  return write(ctx, async (tx) => {
    const task = await lockOwnTask(tx, id);
    if (task.deadline <= tx.now()) {
      throw refuse('DEADLINE_PASSED', 'The deadline has passed. Complete the edit, or decline it.');
    }
    if (committedAt > task.deadline) {
      const latest = showDeadline(tx, task);
      throw refuse('AFTER_DEADLINE', `Choose a time at or before the deadline, ${latest}.`);
    }
    if (committedAt < addMinutes(tx.now(), -PROMISE_GRACE_MINUTES)) {
      throw refuse('TIME_PASSED', 'Choose a time that is still to come.');
    }
    return saveTask(tx, id, { state: 'committed', committedAt });
  });
}

export function declineTask(ctx: MemberContext, { id, reason }: Parsed<'declineTask'>) {
  return write(ctx, async (tx) => {
    const task = await lockOwnTask(tx, id);
    await tellOwners(tx, task, {
      title: `${tx.member.name} declined an edit`,
      body: `${task.address}: ${reason}`,
      urgent: true,
    });
    return saveTask(tx, id, {
      state: 'declined',
      editorId: null,
      committedAt: null,
      declinedById: tx.member.id,
      declineReason: reason,
    });
  });
}

export function completeTask(ctx: MemberContext, { id }: Parsed<'completeTask'>) {
  return write(ctx, async (tx) => {
    const task = await lockOwnTask(tx, id);
    if (task.finalCount === 0) {
      throw new Refusal('NO_FINALS', 'Upload at least one final file to complete this edit.');
    }
    await tellOwners(tx, task, {
      title: `${tx.member.name} finished an edit`,
      body: `${task.address}: ${plural(task.finalCount, 'final')}`,
    });
    return saveTask(tx, id, { state: 'done', completedAt: tx.now() });
  });
}
