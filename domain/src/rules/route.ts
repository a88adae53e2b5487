import type { DriveLeg } from '../schemas/schedule.schema';
import { showTime } from './calendar';
import type { DriveTime, Stop } from './drive';
import { addMinutes, minutesBetween, showDuration } from './instants';

export interface TimeSpan {
  startAt: string;
  endAt: string;
}

/** Gives each of a day's shoots, which are in start order, its drive from the one before or from home. */
export function planRoute<Shoot extends Stop & TimeSpan>(
  home: Stop | null,
  shoots: Shoot[],
  drive: DriveTime,
) {
  return shoots.map((shoot, index): Shoot & { leg: DriveLeg } => {
    const before = shoots[index - 1];
    const from = before ?? home;
    const driveMin = from && drive(from, shoot);
    const leaveBy = driveMin === null ? null : addMinutes(shoot.startAt, -driveMin);
    const overrun = before && leaveBy ? Math.ceil(minutesBetween(leaveBy, before.endAt)) : 0;
    return { ...shoot, leg: { driveMin, leaveBy, shortByMin: Math.max(overrun, 0) } };
  });
}

/** "Leave by 8:35 AM, about 25 min drive" */
export const showLeg = ({ driveMin, leaveBy }: DriveLeg, zone: string) =>
  driveMin === null || leaveBy === null
    ? 'Drive time unknown'
    : `Leave by ${showTime(leaveBy, zone)}, about ${showDuration(driveMin)} drive`;

export const showShortfall = ({ shortByMin }: DriveLeg) =>
  `That is ${showDuration(shortByMin)} before the previous shoot ends`;

/** "9:00 AM – 10:30 AM" */
export const showSpan = ({ startAt, endAt }: TimeSpan, zone: string) =>
  `${showTime(startAt, zone)} – ${showTime(endAt, zone)}`;
