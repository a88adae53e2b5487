import { addDays, instantAt } from '@dormer/domain';
import { updateAvailability } from '../../backend/src/services/availability.service';
import { briefCompany } from '../../backend/src/services/briefingRun.service';
import { addTimeOff } from '../../backend/src/services/timeOff.service';
import { companyToday } from '../../backend/src/utils/companyDays';
import { cycle, type Demo } from './demo';

const FULL = { from: '08:00', to: '18:00' };
const MORNING = { from: '09:00', to: '13:00' };

export async function seedSchedules({ owner, photographers }: Demo) {
  await updateAvailability(owner, {
    id: owner.member.id,
    weeklyHours: [null, MORNING, FULL, MORNING, FULL, MORNING, null],
  });

  const today = companyToday(owner);
  const traveller = cycle(photographers, 1);
  await addTimeOff(traveller, {
    memberId: traveller.member.id,
    firstDay: addDays(today, 8),
    lastDay: addDays(today, 11),
    note: 'Sister’s wedding',
  });
}

/** Sends this morning's briefings, whatever the hour. */
export async function seedBriefings({ owner }: Demo) {
  const morning = instantAt(companyToday(owner), '07:00', owner.company.timeZone);
  if (morning < owner.now()) await briefCompany({ ...owner, now: () => morning });
}
