import type { Point } from '../schemas/common.schema';
import type { Company } from '../schemas/company.schema';
import type { JobLine } from '../schemas/job.schema';
import { USUAL_DAY_HOURS, type Availability } from '../schemas/schedule.schema';
import { instantAt } from './calendar';
import type { DriveTime, Stop } from './drive';
import { addMinutes, minutesBetween } from './instants';
import type { TimeSpan } from './route';
import { workingSpan } from './workingHours';

const SLOT_STEP_MINUTES = 30;

type Order = Stop & { lines: Pick<JobLine, 'serviceId'>[] };

export type WantedShoot = Order & { durationMin: number };
export type BookableMember = Availability & { homeBase: Point | null; skippedServiceIds: string[] };

interface Slot {
  startAt: string;
  /** Who can take it, from the least added driving to the most. */
  photographerIds: string[];
}

interface SlotQuestion {
  day: string;
  now: string;
  company: Pick<Company, 'timeZone' | 'bookingNoticeHours' | 'defaultDriveMin'>;
  wanted: WantedShoot;
  crew: BookableMember[];
  /** The day's jobs that are not cancelled, in start order. */
  jobs: (Order & TimeSpan & { photographerId: string | null })[];
  driveTime: DriveTime;
}

/** In minutes from the day's opening. */
interface Period {
  start: number;
  end: number;
}
type Shoot = Period & { order: Order };
type Shooter = BookableMember & { hours: Period; shoots: Shoot[] };
type Drive = (from: Stop, to: Stop) => number;

export const homeStopOf = ({ homeBase }: BookableMember): Stop =>
  homeBase ?? { lat: null, lng: null };

/** Every slot of a day asks about the same legs, so each is worked out once. */
function remembered(drive: Drive): Drive {
  const legs = new Map<Stop, Map<Stop, number>>();
  return (from, to) => {
    const onward = legs.get(from) ?? new Map<Stop, number>();
    const minutes = onward.get(to) ?? drive(from, to);
    legs.set(from, onward.set(to, minutes));
    return minutes;
  };
}

/** Whether one person could not do both, with the drive between them. */
const collide = (one: Shoot, other: Shoot, drive: Drive): boolean =>
  one.start > other.start
    ? collide(other, one, drive)
    : one.end + drive(one.order, other.order) > other.start;

const isFree = ({ hours, shoots }: Shooter, shoot: Shoot, drive: Drive) =>
  hours.start <= shoot.start &&
  shoot.end <= hours.end &&
  !shoots.some((other) => collide(shoot, other, drive));

const does = ({ skippedServiceIds }: Shooter, { order }: Shoot) =>
  !order.lines.some(({ serviceId }) => serviceId && skippedServiceIds.includes(serviceId));

/** An owner may hand out a job that leaves no time for the drive. */
const couldBeGiven = (job: Shoot) => (shooter: Shooter) =>
  does(shooter, job) && isFree(shooter, job, () => 0);

function addedDriving(shooter: Shooter, { start, order }: Shoot, drive: Drive) {
  const earlier = shooter.shoots.filter((other) => other.start < start);
  const from = earlier.at(-1)?.order ?? homeStopOf(shooter);
  const onTo = shooter.shoots[earlier.length]?.order;
  return drive(from, order) + (onTo ? drive(order, onTo) - drive(from, onTo) : 0);
}

/**
 * Whether each unassigned job still has someone once `taken` is booked. A job that `taken` could do
 * needs another who can. Any other job uses somebody up, even if nobody is suited to it.
 */
function leavesCover(
  taken: Shooter,
  free: Shooter[],
  waiting: Shoot[],
  able: Map<Shoot, Shooter[]>,
) {
  const busyUntil = new Map<Shooter, number>();
  return waiting.every((job) => {
    const suited = able.get(job) ?? [];
    const cover = (suited.includes(taken) ? suited : [...suited, ...free]).find(
      (shooter) => shooter !== taken && (busyUntil.get(shooter) ?? -Infinity) <= job.start,
    );
    return cover && busyUntil.set(cover, job.end);
  });
}

/** A day's slots that the crew can keep. The form, the assistant and Confirm all ask this. */
export function openSlots({ day, now, company, wanted, crew, jobs, driveTime }: SlotQuestion) {
  const opens = instantAt(day, USUAL_DAY_HOURS.from, company.timeZone);
  const drive = remembered((from, to) => driveTime(from, to) ?? company.defaultDriveMin);
  const periodOf = ({ startAt, endAt }: TimeSpan) => ({
    start: minutesBetween(opens, startAt),
    end: minutesBetween(opens, endAt),
  });
  const shootsOf = (memberId: string | null): Shoot[] =>
    jobs
      .filter((job) => job.photographerId === memberId)
      .map((order) => ({ ...periodOf(order), order }));

  const shooters = crew.flatMap((member): Shooter | [] => {
    const hours = member.takesBookings && workingSpan(member, day, company.timeZone);
    return hours ? { ...member, hours: periodOf(hours), shoots: shootsOf(member.memberId) } : [];
  });
  const unassigned = shootsOf(null);
  const able = new Map(unassigned.map((job) => [job, shooters.filter(couldBeGiven(job))]));

  function takersOf(shoot: Shoot) {
    const free = shooters.filter((shooter) => isFree(shooter, shoot, drive));
    const waiting = unassigned.filter((job) => collide(shoot, job, drive));
    return free
      .filter((shooter) => does(shooter, shoot) && leavesCover(shooter, free, waiting, able))
      .map((shooter) => ({ ...shooter, driving: addedDriving(shooter, shoot, drive) }))
      .sort((a, b) => a.driving - b.driving || a.shoots.length - b.shoots.length)
      .map(({ memberId }) => memberId);
  }

  const openMinutes = minutesBetween(opens, instantAt(day, USUAL_DAY_HOURS.to, company.timeZone));
  const earliest = addMinutes(now, company.bookingNoticeHours * 60);
  const slots: Slot[] = [];
  for (let start = 0; start + wanted.durationMin <= openMinutes; start += SLOT_STEP_MINUTES) {
    const startAt = addMinutes(opens, start);
    if (startAt <= now || startAt < earliest) continue;
    const photographerIds = takersOf({ start, end: start + wanted.durationMin, order: wanted });
    if (photographerIds.length > 0) slots.push({ startAt, photographerIds });
  }
  return slots;
}
