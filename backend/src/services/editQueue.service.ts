import { isOwner, type Parsed, type TaskGroup } from '@dormer/domain';
import type { CompanyContext, Context, MemberContext } from '../context';
import * as editTaskModel from '../models/task.model';
import { companyToday, periodOf } from '../utils/companyDays';
import { asCompany } from './caller.service';
import { listMembers } from './memberLookup.service';
import { saveTask } from './task.service';
import { showDeadline, tellOwners } from './taskNotice.service';
import { write } from './write';

type Tally = Awaited<ReturnType<typeof editTaskModel.tally>>;

function addUp(tally: Tally) {
  const sum = (rows: Tally, figure: 'open' | 'due') =>
    rows.reduce((total, row) => total + row[figure], 0);
  const count = (group: TaskGroup) =>
    sum(
      tally.filter((row) => row.group === group),
      'open',
    );
  return {
    open: sum(tally, 'open'),
    due: sum(tally, 'due'),
    counts: {
      unassigned: count('unassigned'),
      overdue: count('overdue'),
      assigned: count('assigned'),
      committed: count('committed'),
    },
  };
}

export function listTasks(ctx: MemberContext, { day, ...filter }: Parsed<'listTasks'>) {
  const editorId = isOwner(ctx.member) ? filter.editorId : ctx.member.id;
  const due = day ? periodOf(ctx, day) : undefined;
  return editTaskModel.page(ctx, { ...filter, editorId, due }, ctx.now());
}

/** An owner is listed among the editors only while they have edits of their own. */
export async function getEditQueue(ctx: CompanyContext) {
  const today = periodOf(ctx, companyToday(ctx));
  const [team, tally] = await Promise.all([
    listMembers(ctx),
    editTaskModel.tally(ctx, today, ctx.now()),
  ]);
  const editors = team.flatMap(({ id, name, role }) => {
    const { open, due, counts } = addUp(tally.filter((row) => row.editorId === id));
    const load = { id, name, open, dueToday: due, overdue: counts.overdue };
    return role === 'editor' || open > 0 ? load : [];
  });
  return { counts: addUp(tally).counts, editors };
}

/** A member's open edits for a day, soonest first. Today's include what is overdue. */
export const listEditsDue = (ctx: CompanyContext, editorId: string, day: string) =>
  editTaskModel.listOpen(ctx, { editorId, due: periodOf(ctx, day) }, ctx.now());

/** `due` is what is still to come on the day. The other two are as the queue stands now. */
export async function countEdits(ctx: CompanyContext, day: string) {
  const { due, counts } = addUp(await editTaskModel.tally(ctx, periodOf(ctx, day), ctx.now()));
  return { due, overdue: counts.overdue, unassigned: counts.unassigned };
}

async function reportMiss(tx: CompanyContext, id: string) {
  // It may have been finished, moved, removed or reported since it was listed.
  const [held] = await editTaskModel.lock(tx, id);
  if (!held || held.missReported || held.state === 'done' || held.deadline > tx.now()) return;

  const task = await saveTask(tx, id, { missReported: true });
  const holder = task.editorName ? `It is with ${task.editorName}.` : 'It has no editor.';
  await tellOwners(tx, task, {
    title: 'An edit is overdue',
    body: `${task.address} was due ${showDeadline(tx, task)}. ${holder}`,
  });
}

export async function reportMissedDeadlines(ctx: Context) {
  for (const { id, companyId } of await editTaskModel.listUnreportedMisses(ctx, ctx.now())) {
    await write(await asCompany(ctx, companyId), (tx) => reportMiss(tx, id));
  }
}
