import { addDays, instantAt, nextStage, type Stage } from '@dormer/domain';
import type { MemberContext } from '../../backend/src/context';
import { createClient } from '../../backend/src/services/client.service';
import { createJob, getJob } from '../../backend/src/services/job.service';
import { createService } from '../../backend/src/services/service.service';
import { moveJob } from '../../backend/src/services/stage.service';
import { companyToday } from '../../backend/src/utils/companyDays';
import { ACCESS_NOTES, CLIENTS, SERVICES, STREETS } from './cast';
import { after, cycle, type Demo } from './demo';

type Booking = [daysFromToday: number, time: string, stage: Stage];

const EARLIER = Array.from({ length: 14 }, (_, index): Booking => [
  -48 + index * 3,
  '10:00',
  'delivered',
]);

// prettier-ignore
const BOOKINGS: Booking[] = [
  ...EARLIER,
  [-5, '09:00', 'delivered'], [-5, '13:00', 'delivered'], [-4, '10:00', 'invoiced'],
  [-4, '14:00', 'invoiced'], [-3, '09:30', 'invoiced'], [-3, '13:30', 'edited'],
  [-2, '09:00', 'edited'], [-2, '13:00', 'shot'], [-1, '09:00', 'shot'], [-1, '10:30', 'shot'],
  [-1, '14:00', 'shot'], [0, '09:00', 'pending'], [0, '10:00', 'pending'], [0, '12:30', 'pending'],
  [0, '14:00', 'pending'], [0, '15:30', 'pending'], [1, '09:00', 'pending'], [1, '11:00', 'pending'],
  [1, '14:00', 'cancelled'], [2, '10:00', 'pending'], [3, '09:30', 'pending'], [4, '13:00', 'pending'],
];

const PACKAGES = [[0], [0, 3], [0, 4, 5], [0, 1], [0, 2], [0, 3, 4]];

export async function bookJobs(owner: MemberContext, photographers: MemberContext[]) {
  const { timeZone } = owner.company;
  const today = companyToday(owner);
  const clients = [];
  const services: { id: string }[] = [];
  const jobs: Demo['jobs'] = [];
  for (const client of CLIENTS) clients.push(await createClient(owner, client));
  for (const service of SERVICES) services.push(await createService(owner, service));

  for (const [index, [days, time, stage]] of BOOKINGS.entries()) {
    const { street, lat, lng } = cycle(STREETS, index);
    const isUnassigned = index === BOOKINGS.length - 2;
    const draft = {
      clientId: cycle(clients, index).id,
      address: `${204 + ((index * 379) % 4200)} ${street}`,
      accessNotes: cycle(ACCESS_NOTES, index + 3),
      sqft: 1300 + ((index * 470) % 2900),
      serviceIds: cycle(PACKAGES, index).map((at) => cycle(services, at).id),
      startAt: instantAt(addDays(today, days), time, timeZone),
      photographerId: isUnassigned ? null : cycle(photographers, index + 1).member.id,
      lat,
      lng,
    };
    jobs.push({ job: await createJob(owner, draft, index % 3 === 0 ? 'portal' : 'team'), stage });
  }
  return jobs;
}

export async function moveJobs({ owner, photographers, jobs }: Demo) {
  for (const {
    job: { id },
    stage,
  } of jobs) {
    let job = await getJob(owner, id);
    for (let hours = 0; job.stage !== stage; hours += 7) {
      const to = stage === 'cancelled' ? stage : (nextStage(job.stage) ?? stage);
      const crew = photographers.find(
        ({ member }) => to === 'shot' && member.id === job.photographerId,
      );
      job = await moveJob(after(crew ?? owner, job, hours), {
        id,
        to,
        updatedAt: job.updatedAt,
      });
    }
  }
}
