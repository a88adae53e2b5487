import type { Point } from '../schemas/common.schema';
import type { Company } from '../schemas/company.schema';
import type { JobLine } from '../schemas/job.schema';
import { USUAL_DAY_HOURS, type Availability } from '../schemas/schedule.schema';
import { instantAt } from './calendar';
import type { DriveTime, Stop } from './drive';
import { addMinutes, minutesBetween } from './instants';
import { workingSpan } from './workingHours';

const SLOT_STEP_MINUTES = 30;

interface Span {
  startAt: string;
  endAt: string;
}
type Order = Stop & { lines: Pick<JobLine, 'serviceId'>[] };
type Shoot = Order & Span;
type Drive = (from: Stop, to: Stop) => number;

export type WantedShoot = Order & { durationMin: number };
export type BookableMember = Availability & { homeBase: Point | null; skippedServiceIds: string[] };

export interface Slot {
  startAt: string;
  /** Who can take it, from the least added driving to the most. */
  photographerIds: string[];
}

export interface SlotQuestion {
  day: string;
  now: string;
  company: Pick<Company, 'timeZone' | 'bookingNoticeHours' | 'defaultDriveMin'>;
  wanted: WantedShoot;
  crew: BookableMember[];
  /** The day's jobs that are not cancelled, in start order. */
  jobs: (Shoot & { photographerId: string | null })[];
  driveTime: DriveTime;
}

type Shooter = BookableMember & { hours: Span; shoots: Shoot[] };

export const homeStopOf = ({ homeBase }: BookableMember): Stop =>
  homeBase ?? { lat: null, lng: null };

/** Whether one person could not do both, with the drive between them. */
function collide(one: Shoot, other: Shoot, drive: Drive) {
  const [first, second] = one.startAt <= other.startAt ? [one, other] : [other, one];
  return (
    first.endAt > second.startAt ||
    minutesBetween(first.endAt, second.startAt) < drive(first, second)
  );
}

const isFree = ({ hours, shoots }: Shooter, shoot: Shoot, drive: Drive) =>
  hours.startAt <= shoot.startAt &&
  shoot.endAt <= hours.endAt &&
  !shoots.some((other) => collide(shoot, other, drive));

const does = ({ skippedServiceIds }: Shooter, { lines }: Order) =>
  !lines.some(({ serviceId }) => serviceId && skippedServiceIds.includes(serviceId));

function addedDriving(shooter: Shooter, shoot: Shoot, drive: Drive) {
  const earlier = shooter.shoots.filter(({ startAt }) => startAt < shoot.startAt);
  const from = earlier.at(-1) ?? homeStopOf(shooter);
  const onTo = shooter.shoots[earlier.length];
  return drive(from, shoot) + (onTo ? drive(shoot, onTo) - drive(from, onTo) : 0);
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
  const busyUntil = new Map<Shooter, string>();
  return waiting.every((job) => {
    const suited = able.get(job) ?? [];
    const cover = (suited.includes(taken) ? suited : [...suited, ...free]).find(
      (shooter) => shooter !== taken && (busyUntil.get(shooter) ?? '') <= job.startAt,
    );
    return cover && busyUntil.set(cover, job.endAt);
  });
}

/** A day's slots that the crew can keep. The form, the assistant and Confirm all ask this. */
export function openSlots({ day, now, company, wanted, crew, jobs, driveTime }: SlotQuestion) {
  const drive: Drive = (from, to) => driveTime(from, to) ?? company.defaultDriveMin;
  const shooters = crew.flatMap((member): Shooter | [] => {
    const hours = member.takesBookings && workingSpan(member, day, company.timeZone);
    const shoots = jobs.filter((job) => job.photographerId === member.memberId);
    return hours ? { ...member, hours, shoots } : [];
  });
  const unassigned: Shoot[] = jobs.filter((job) => !job.photographerId);
  const able = new Map(
    unassigned.map((job) => [
      job,
      shooters.filter((one) => does(one, job) && isFree(one, job, drive)),
    ]),
  );

  function takersOf(shoot: Shoot) {
    const free = shooters.filter((shooter) => isFree(shooter, shoot, drive));
    const waiting = unassigned.filter((job) => collide(shoot, job, drive));
    return free
      .filter((shooter) => does(shooter, shoot) && leavesCover(shooter, free, waiting, able))
      .map((shooter) => ({ ...shooter, driving: addedDriving(shooter, shoot, drive) }))
      .sort((a, b) => a.driving - b.driving || a.shoots.length - b.shoots.length)
      .map(({ memberId }) => memberId);
  }

  const opens = instantAt(day, USUAL_DAY_HOURS.from, company.timeZone);
  const openMinutes = minutesBetween(opens, instantAt(day, USUAL_DAY_HOURS.to, company.timeZone));
  const earliest = addMinutes(now, company.bookingNoticeHours * 60);
  const slots: Slot[] = [];
  for (let minute = 0; minute + wanted.durationMin <= openMinutes; minute += SLOT_STEP_MINUTES) {
    const startAt = addMinutes(opens, minute);
    if (startAt <= now || startAt < earliest) continue;
    const photographerIds = takersOf({
      ...wanted,
      startAt,
      endAt: addMinutes(startAt, wanted.durationMin),
    });
    if (photographerIds.length > 0) slots.push({ startAt, photographerIds });
  }
  return slots;
}
