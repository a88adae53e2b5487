import { canShoot, USUAL_DAY_HOURS, WEEKDAY_NAMES, type Availability } from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as availabilityModel from '../models/availability.model';
import * as memberModel from '../models/member.model';

/** Every member's weekly hours, with their time off from `fromDay` through `toDay`. */
export async function availabilityOf(
  ctx: CompanyContext,
  fromDay: string,
  toDay?: string,
): Promise<Availability[]> {
  const members = await memberModel.list(ctx);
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
