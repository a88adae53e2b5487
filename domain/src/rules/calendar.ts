import { zoneAbbreviation, zoneOffset } from '../../zones/clock';
import { addDays, DAY_MINUTES } from './instants';

const DAY_MS = DAY_MINUTES * 60_000;

function wallClockAt(at: string, zone: string) {
  const instant = Date.parse(at);
  return new Date(instant + zoneOffset(instant, zone)).toISOString();
}

/**
 * The instant of a wall-clock time, both in milliseconds. A time that comes twice is the first,
 * and one that the clocks skip moves forward with them.
 */
export function fromWallClock(wallClock: number, zone: string) {
  const before = zoneOffset(wallClock - DAY_MS, zone);
  const after = zoneOffset(wallClock + DAY_MS, zone);
  const fits = (offset: number) => zoneOffset(wallClock - offset, zone) === offset;
  return wallClock - (before !== after && !fits(before) && fits(after) ? after : before);
}

/** Whether `name` is what a zone is called only in the other half of the year: "EST" in July. */
export const isOutOfSeason = (name: string, at: number, zone: string) =>
  zoneAbbreviation(at, zone) !== name &&
  [91, 182, 273].some((days) => zoneAbbreviation(at + days * DAY_MS, zone) === name);

export const dayOf = (at: string, zone: string) => wallClockAt(at, zone).slice(0, 10);

/** The wall clock, as HH:mm. */
export const timeOf = (at: string, zone: string) => wallClockAt(at, zone).slice(11, 16);

/** The instant at which the wall clock shows `time` (HH:mm) on `day`. */
export const instantAt = (day: string, time: string, zone: string) =>
  new Date(fromWallClock(Date.parse(`${day}T${time}Z`), zone)).toISOString();

export const startOfDay = (day: string, zone: string) => instantAt(day, '00:00', zone);

/** The first instant that is no longer on `day`. */
export const endOfDay = (day: string, zone: string) => startOfDay(addDays(day, 1), zone);

function dayShower(options: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: 'UTC',
    month: 'short',
    day: 'numeric',
    ...options,
  });
  return (day: string) => format.format(Date.parse(day));
}

/** "Jun 15, 2027" */
export const showDay = dayShower({ year: 'numeric' });

/** "Tue, Jun 15" */
export const showWeekday = dayShower({ weekday: 'short' });

export function showDayNear(day: string, today: string) {
  if (day === today) return 'Today';
  return day.slice(0, 4) === today.slice(0, 4) ? showWeekday(day) : showDay(day);
}

/** "10:30 AM" */
export function showTime(at: string, zone: string) {
  const time = timeOf(at, zone);
  const hour = parseInt(time, 10);
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** "Tue, Jun 15, 10:30 AM" */
export const showWhen = (at: string, zone: string) =>
  `${showWeekday(dayOf(at, zone))}, ${showTime(at, zone)}`;

/** "EDT", or "UTC+07" where the zone has no abbreviation. */
export const showZone = (at: string, zone: string) =>
  zoneAbbreviation(Date.parse(at), zone).replace(/^[+-]/, 'UTC$&');
