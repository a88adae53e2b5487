import moment from 'moment-timezone';
import { addDays } from './instants';

export const isTimeZone = (name: string) => moment.tz.names().includes(name);

/** The zones that people live in, without their older aliases. */
export const timeZoneNames = () =>
  [...new Set(moment.tz.countries().flatMap((code) => moment.tz.zonesForCountry(code)))].sort();

export const dayOf = (at: string, zone: string) => moment.tz(at, zone).format('YYYY-MM-DD');

/** The wall clock, as HH:mm. */
export const timeOf = (at: string, zone: string) => moment.tz(at, zone).format('HH:mm');

/** The instant at which the wall clock shows `time` (HH:mm) on `day`. */
export const instantAt = (day: string, time: string, zone: string) =>
  moment.tz(`${day}T${time}`, zone).toISOString();

export const startOfDay = (day: string, zone: string) => instantAt(day, '00:00', zone);

/** The first instant that is no longer on `day`. */
export const endOfDay = (day: string, zone: string) => startOfDay(addDays(day, 1), zone);

/** "Jun 15, 2027" */
export const showDay = (day: string) => moment.utc(day).format('MMM D, YYYY');

/** "Tue, Jun 15" */
export const showWeekday = (day: string) => moment.utc(day).format('ddd, MMM D');

/** "10:30 AM" */
export const showTime = (at: string, zone: string) => moment.tz(at, zone).format('h:mm A');

/** "Tue, Jun 15, 10:30 AM" */
export const showWhen = (at: string, zone: string) =>
  `${showWeekday(dayOf(at, zone))}, ${showTime(at, zone)}`;

/** "EDT", or "UTC+07" where the zone has no abbreviation. */
export const showZone = (at: string, zone: string) =>
  moment.tz(at, zone).format('z').replace(/^[+-]/, 'UTC$&');
