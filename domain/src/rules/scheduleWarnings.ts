import type { Availability } from '../schemas/schedule.schema';
import { dayOf } from './calendar';
import type { DriveTime, Stop } from './drive';
import { minutesBetween, showDuration } from './instants';
import { showSpan, type TimeSpan } from './route';
import { timeOffOn, workingSpan } from './workingHours';

type Shoot = Stop & TimeSpan;

/** Where a shoot leaves too little time to drive from the crew's shoot before, or to the next. */
export function driveWarnings(
  shoot: Shoot,
  othersInOrder: Shoot[],
  drive: DriveTime,
  defaultDriveMin: number,
) {
  function check(from: Shoot, to: Shoot, which: string) {
    const gap = Math.floor(minutesBetween(from.endAt, to.startAt));
    const minutes = drive(from, to);
    if (gap >= (minutes ?? defaultDriveMin)) return undefined;
    const takes =
      minutes === null ? 'is of unknown length' : `takes about ${showDuration(minutes)}`;
    const left = gap === 0 ? 'no time' : `only ${showDuration(gap)}`;
    return `The drive ${which} ${takes}, and this leaves ${left} for it.`;
  }

  const before = othersInOrder.findLast(({ endAt }) => endAt <= shoot.startAt);
  const next = othersInOrder.find(({ startAt }) => startAt >= shoot.endAt);
  return [
    before && check(before, shoot, `from ${before.address}`),
    next && check(shoot, next, `on to ${next.address}`),
  ].filter((warning) => warning !== undefined);
}

export function hoursWarnings(shoot: TimeSpan, crew: Availability, name: string, zone: string) {
  const day = dayOf(shoot.startAt, zone);
  const hours = workingSpan(crew, day, zone);
  if (timeOffOn(crew, day)) return [`${name} has time off on that day.`];
  if (!hours) return [`${name} does not work on that day of the week.`];
  const isWithin = hours.startAt <= shoot.startAt && shoot.endAt <= hours.endAt;
  return isWithin ? [] : [`This is outside ${name}’s hours, ${showSpan(hours, zone)}.`];
}
