import { canEdit, isOwner } from '@dormer/domain';
import type { CompanyContext } from '../context';
import type { JobRow } from '../models/job.model';
import type { MemberRow } from '../models/member.model';
import { countEdits, listEditsDue } from './editQueue.service';
import { ownerMoney } from './numbers.service';
import { routesOn } from './schedule.service';

const ownerNumbers = async (ctx: CompanyContext, day: string, shoots: JobRow[]) => ({
  shoots: shoots.length,
  unassignedShoots: shoots.filter(({ photographerId }) => !photographerId).length,
  edits: await countEdits(ctx, day),
  ...(await ownerMoney(ctx, day)),
});

/** Reads the day's shoots and drives once, and resolves to what briefs any of `members` from them. */
export async function prepareBriefings(ctx: CompanyContext, day: string, members: MemberRow[]) {
  const { shoots, routeOf } = await routesOn(ctx, day, members);
  return async (member: MemberRow) => ({
    day,
    route: routeOf(member),
    edits: canEdit(member) ? await listEditsDue(ctx, member.id, day) : [],
    numbers: isOwner(member) ? await ownerNumbers(ctx, day, shoots) : undefined,
  });
}
