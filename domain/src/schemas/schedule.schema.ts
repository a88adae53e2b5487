import * as z from 'zod';
import { day, id, optionalText } from './common.schema';

/** In the order of a member's weekly hours. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

const wallClock = z.iso.time({ precision: -1, error: 'Choose a time' });

const dayHours = z
  .object({ from: wallClock, to: wallClock })
  .refine(({ from, to }) => from < to, { path: ['to'], error: 'End after the start' });
export type DayHours = z.infer<typeof dayHours>;

/** In company time. Null is a day off. */
export const weeklyHours = z.array(dayHours.nullable()).length(WEEKDAY_NAMES.length);
export type WeeklyHours = z.infer<typeof weeklyHours>;

export const USUAL_DAY_HOURS: DayHours = { from: '08:00', to: '18:00' };

/** Whole days, with both ends included. */
export const timeOffDraft = z
  .object({ memberId: id, firstDay: day, lastDay: day, note: optionalText(200) })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
    path: ['lastDay'],
    error: 'The last day cannot be before the first',
  });

export const timeOff = z.object({
  id,
  memberId: id,
  firstDay: day,
  lastDay: day,
  /** Shown to owners, and to the member. */
  note: z.string().nullish(),
});
export type TimeOff = z.infer<typeof timeOff>;

export const availability = z.object({
  memberId: id,
  /** Whether the portal may give this member a booking. Never true of an editor. */
  takesBookings: z.boolean(),
  weeklyHours,
  timeOff: z.array(timeOff),
});
export type Availability = z.infer<typeof availability>;
