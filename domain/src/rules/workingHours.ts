import type { Availability } from '../schemas/schedule.schema';
import { instantAt } from './calendar';

type Hours = Pick<Availability, 'weeklyHours' | 'timeOff'>;

export const timeOffOn = ({ timeOff }: Hours, day: string) =>
  timeOff.find(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);

/** The instants between which a member works on a day, or null on a day off. */
export function workingSpan(member: Hours, day: string, zone: string) {
  const hours = member.weeklyHours[new Date(day).getUTCDay()];
  if (!hours || timeOffOn(member, day)) return null;
  return { startAt: instantAt(day, hours.from, zone), endAt: instantAt(day, hours.to, zone) };
}
