import * as z from 'zod';
import { day, id, optionalText, timestamp } from './common.schema';
import { job } from './job.schema';

/** For one member, counting what is not yet over. */
export const MAX_TIME_OFF_ENTRIES = 200;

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
const weeklyHours = z.array(dayHours.nullable()).length(WEEKDAY_NAMES.length);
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

/** The drive to a shoot. An unknown one has no `leaveBy`. */
const driveLeg = z.object({
  driveMin: z.int().nullable(),
  leaveBy: timestamp.nullable(),
  /** How late the crew would be, leaving as the shoot before ends. */
  shortByMin: z.int(),
});
export type DriveLeg = z.infer<typeof driveLeg>;

/** A drive from home is shown only to those who may see the home base. */
export const routeStop = job.extend({ endAt: timestamp, leg: driveLeg.optional() });
export type RouteStop = z.infer<typeof routeStop>;

/** One photographer's day. A former one has no `memberId`, and unassigned shoots no `name` either. */
export const crewDay = z.object({
  memberId: id.nullable(),
  name: z.string().nullable(),
  hours: z.object({ startAt: timestamp, endAt: timestamp }).nullable(),
  hasTimeOff: z.boolean(),
  stops: z.array(routeStop),
});
export type CrewDay = z.infer<typeof crewDay>;
