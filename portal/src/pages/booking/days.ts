import { addDays, CALENDAR_DAYS, daysBetween } from '@dormer/domain';
import { dateText, timeText } from '../../utils/dates';

/** The plain day on which an instant falls. Swedish dates are written YYYY-MM-DD. */
export const dayIn = (at: string | number, timeZone: string) =>
  new Date(at).toLocaleDateString('sv-SE', { timeZone });

/** The Sunday that starts the calendar's page with `day` on it. The first page has this week. */
export function pageStartOf(day: string, today: string) {
  const first = addDays(today, -new Date(today).getUTCDay());
  const page = Math.max(0, Math.floor(daysBetween(first, day) / CALENDAR_DAYS));
  return addDays(first, page * CALENDAR_DAYS);
}

export const whenText = (at: string, timeZone: string) =>
  `${dateText(at, timeZone)} at ${timeText(at, timeZone)}`;

/** "Eastern Time" */
export const zoneText = (timeZone: string) =>
  new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longGeneric' })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName')?.value;
