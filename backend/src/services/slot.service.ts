import {
  addDays,
  dayOf,
  homeStopOf,
  openSlots,
  pickServices,
  planAt,
  quote,
  Refusal,
  showWhen,
  sum,
  type BookingDraft,
  type WantedShoot,
} from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as bookingModel from '../models/booking.model';
import { periodOf } from '../utils/companyDays';
import { bookableCrew } from './bookingCrew.service';
import { driveTimes } from './drive.service';
import { listServices } from './service.service';

// OSRM takes 100 points in a table by default, and the crew's homes are among them.
const JOBS_PER_RUN = 50;

/** With an `id`, it is a job that is being moved, and is not in its own way. */
type Wanted = WantedShoot & { id?: string };

/** What a client asks for, priced and timed from the company's own list. */
export async function quoteShoot(
  ctx: CompanyContext,
  { serviceIds, sqft, address }: Pick<BookingDraft, 'serviceIds' | 'sqft'> & { address?: string },
) {
  const services = pickServices(await listServices(ctx), serviceIds);
  return { ...quote(services, sqft), address, lat: null, lng: null };
}

/** Days in runs that can share a call to the routing server. A day is never split. */
function inRuns<Day extends { jobs: unknown[] }>(days: Day[]) {
  const runs: Day[][] = [];
  for (const day of days) {
    const run = runs.at(-1);
    if (run && sum([...run, day].map(({ jobs }) => jobs.length)) <= JOBS_PER_RUN) run.push(day);
    else runs.push([day]);
  }
  return runs;
}

async function slotsByDay(ctx: CompanyContext, wanted: Wanted, firstDay: string, count: number) {
  const { company } = ctx;
  const now = ctx.now();
  if (planAt(company, now) === 'expired') return [];
  const lastDay = addDays(firstDay, count - 1);
  const crew = await bookableCrew(ctx, firstDay, lastDay);
  const busy = await bookingModel.listBusy(ctx, periodOf(ctx, firstDay, lastDay));

  const days = Array.from({ length: count }, (_, index) => addDays(firstDay, index)).flatMap(
    (day) => {
      const { from, to } = periodOf(ctx, day);
      const jobs = busy.filter(
        (job) => job.id !== wanted.id && job.startAt < to && job.endAt > from,
      );
      return to > now ? { day, jobs } : [];
    },
  );
  const slotsOfRuns = inRuns(days).map(async (run) => {
    const stops = [wanted, ...crew.map(homeStopOf), ...run.flatMap(({ jobs }) => jobs)];
    const driveTime = await driveTimes(ctx, stops);
    return run.map(({ day, jobs }) => ({
      day,
      slots: openSlots({ day, now, company, wanted, crew, jobs, driveTime }),
    }));
  });
  return (await Promise.all(slotsOfRuns)).flat();
}

/** Of `count` days, those that have room, each with its start times. */
export const findOpenDays = async (
  ctx: CompanyContext,
  wanted: Wanted,
  firstDay: string,
  count: number,
) =>
  (await slotsByDay(ctx, wanted, firstDay, count))
    .filter(({ slots }) => slots.length > 0)
    .map(({ day, slots }) => ({ day, slots: slots.map(({ startAt }) => startAt) }));

export const findStartTimes = async (
  ctx: CompanyContext,
  wanted: Wanted,
  firstDay: string,
  count = 1,
) => (await findOpenDays(ctx, wanted, firstDay, count)).flatMap(({ slots }) => slots);

/** Who can take a slot, best first. Hold the schedule, so that they are still free when booked. */
export async function photographersFor(tx: CompanyContext, wanted: Wanted, startAt: string) {
  const zone = tx.company.timeZone;
  const [thatDay] = await slotsByDay(tx, wanted, dayOf(startAt, zone), 1);
  const slot = thatDay?.slots.find((each) => each.startAt === startAt);
  if (slot) return slot.photographerIds;
  throw Refusal.ofField(
    'SLOT_TAKEN',
    'startAt',
    `${showWhen(startAt, zone)} is taken. Please choose another time.`,
  );
}
