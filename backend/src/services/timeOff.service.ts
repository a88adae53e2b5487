import {
  found,
  MAX_TIME_OFF_ENTRIES,
  plural,
  Refusal,
  showTimeOff,
  type Parsed,
} from '@dormer/domain';
import type { MemberContext } from '../context';
import * as availabilityModel from '../models/availability.model';
import * as scheduleModel from '../models/schedule.model';
import { companyToday, periodOf } from '../utils/companyDays';
import { getManagedMember } from './availability.service';
import { holdSchedule } from './job.service';
import { notify } from './notify.service';
import { announce, write } from './write';

async function checkRoom(tx: MemberContext, memberId: string) {
  const coming = await availabilityModel.listTimeOff(tx, companyToday(tx));
  if (coming.filter((each) => each.memberId === memberId).length < MAX_TIME_OFF_ENTRIES) return;
  throw new Refusal(
    'TOO_MUCH_TIME_OFF',
    `Someone can have at most ${MAX_TIME_OFF_ENTRIES} entries of coming time off. Use weekly hours for days that repeat.`,
  );
}

export function addTimeOff(ctx: MemberContext, draft: Parsed<'addTimeOff'>) {
  const { memberId, firstDay, lastDay } = draft;
  return write(ctx, async (tx) => {
    await holdSchedule(tx);
    const { name } = await getManagedMember(tx, memberId);
    await checkRoom(tx, memberId);
    const added = await availabilityModel.insertTimeOff(tx, draft);

    const shoots = await scheduleModel.listShoots(tx, {
      ...periodOf(tx, firstDay, lastDay),
      photographerId: memberId,
    });
    const bookedShoots = shoots.filter(({ stage }) => stage === 'pending').length;
    const clash = bookedShoots > 0 ? `, with ${plural(bookedShoots, 'shoot')} still booked` : '';
    await notify(tx, 'owners', {
      kind: 'time_off',
      title: `Time off for ${name}`,
      body: showTimeOff(added) + clash,
      path: `/schedule?day=${firstDay}`,
    });
    await announce(tx, 'schedule.updated', {});
    return { ...added, bookedShoots };
  });
}

export function removeTimeOff(ctx: MemberContext, id: string) {
  return write(ctx, async (tx) => {
    const { memberId } = found(await availabilityModel.findTimeOff(tx, id), 'time off');
    await getManagedMember(tx, memberId);
    await availabilityModel.removeTimeOff(tx, id);
    await announce(tx, 'schedule.updated', {});
  });
}
