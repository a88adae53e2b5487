import { addDays } from '@dormer/domain';
import fc from 'fast-check';

const CHANGES = [
  ['America/New_York', '2028-03-12'],
  ['America/Los_Angeles', '2027-11-07'],
  ['Europe/London', '2027-10-31'],
  // Its clocks change at midnight.
  ['America/Santiago', '2027-09-05'],
  // Its clocks change by half an hour.
  ['Australia/Lord_Howe', '2027-10-03'],
  // These are a quarter off the hour, and the first opens on the day before in UTC.
  ['Pacific/Chatham', '2027-09-26'],
  ['Asia/Kathmandu', '2027-08-01'],
];

/** A time zone, and a day on or beside one of its clock changes. */
export const awkwardDay = fc
  .tuple(fc.constantFrom(...CHANGES), fc.integer({ min: -1, max: 1 }))
  .map(([[timeZone, day], shift]) => ({ timeZone, day: addDays(day, shift) }));
