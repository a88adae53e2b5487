import {
  canShoot,
  managesHoursOf,
  Refusal,
  USUAL_DAY_HOURS,
  WEEKDAY_NAMES,
  type Availability,
  type Parsed,
} from '@dormer/domain';
import type { CompanyContext, MemberContext } from '../context';
import * as availabilityModel from '../models/availability.model';
import { getMember, listMembers } from './memberLookup.service';
import { announce, write } from './write';

/** Every member's weekly hours, with their time off from `fromDay` through `toDay`. */
export async function availabilityOf(
  ctx: CompanyContext,
  fromDay: string,
  toDay?: string,
): Promise<Availability[]> {
  const members = await listMembers(ctx);
  const hours = await availabilityModel.listHours(ctx);
  const timeOff = await availabilityModel.listTimeOff(ctx, fromDay, toDay);
  return members.map((member) => {
    const own = hours.find(({ memberId }) => memberId === member.id);
    return {
      memberId: member.id,
      takesBookings: canShoot(member) && (own?.takesBookings ?? true),
      weeklyHours: own?.weeklyHours ?? WEEKDAY_NAMES.map(() => USUAL_DAY_HOURS),
      timeOff: timeOff.filter(({ memberId }) => memberId === member.id),
    };
  });
}

export async function getManagedMember(ctx: MemberContext, id: string) {
  const member = await getMember(ctx, id);
  if (managesHoursOf(ctx.member, id)) return member;
  throw new Refusal('NOT_ALLOWED', 'Only an owner can change someone else’s hours or time off.');
}

export function updateAvailability(
  ctx: MemberContext,
  { id, ...changes }: Parsed<'updateAvailability'>,
) {
  return write(ctx, async (tx) => {
    await getManagedMember(tx, id);
    await availabilityModel.saveHours(tx, id, changes);
    await announce(tx, 'schedule.updated', {});
  });
}
