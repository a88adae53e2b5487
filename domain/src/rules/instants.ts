// An instant is an ISO 8601 string in UTC with milliseconds, and a day is YYYY-MM-DD.
// Both compare as strings. Arithmetic that needs a time zone is in calendar.ts.

const MINUTE_MS = 60_000;
export const DAY_MINUTES = 24 * 60;

export const isDay = (dayOrInstant: string) => !dayOrInstant.includes('T');

export const addMinutes = (at: string, minutes: number) =>
  new Date(Date.parse(at) + minutes * MINUTE_MS).toISOString();

export const minutesBetween = (from: string, to: string) =>
  (Date.parse(to) - Date.parse(from)) / MINUTE_MS;

export const addDays = (day: string, days: number) =>
  addMinutes(day, days * DAY_MINUTES).slice(0, 10);

export const daysBetween = (from: string, to: string) => minutesBetween(from, to) / DAY_MINUTES;

/** 90 is "1 h 30 min". */
export function showDuration(minutes: number) {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) return `${rest} min`;
  return rest === 0 ? `${hours} h` : `${hours} h ${rest} min`;
}
