import type { Member } from '../schemas/member.schema';
import type { Availability, TimeOff } from '../schemas/schedule.schema';
import { instantAt, showDay } from './calendar';
import { isOwner } from './permissions';

type Hours = Pick<Availability, 'weeklyHours' | 'timeOff'>;

export const timeOffOn = ({ timeOff }: Hours, day: string) =>
  timeOff.find(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);

/** The instants between which a member works on a day, or null on a day off. */
export function workingSpan(member: Hours, day: string, zone: string) {
  const hours = member.weeklyHours[new Date(day).getUTCDay()];
  if (!hours || timeOffOn(member, day)) return null;
  return { startAt: instantAt(day, hours.from, zone), endAt: instantAt(day, hours.to, zone) };
}

/** Changing someone's hours and time off, and seeing why they are off and how far from home. */
export const managesHoursOf = (actor: Pick<Member, 'id' | 'role'>, memberId: string | null) =>
  isOwner(actor) || actor.id === memberId;

export const showTimeOff = ({ firstDay, lastDay }: TimeOff) =>
  firstDay === lastDay ? showDay(firstDay) : `${showDay(firstDay)} – ${showDay(lastDay)}`;
