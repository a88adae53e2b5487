// Through Intl, which browsers already have: the domain's calendar would double the portal's size.

const show = (options: Intl.DateTimeFormatOptions) => (at: string, timeZone: string) =>
  new Date(at).toLocaleString('en-US', { ...options, timeZone });

/** "10:30 AM" */
export const timeText = show({ timeStyle: 'short' });

/** "Tue, Jun 15, 2027" */
export const dateText = show({ weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' });

/** A plain day, such as a due date: "Jun 15, 2027". */
export const dayText = (day: string) => show({ dateStyle: 'medium' })(day, 'UTC');

export const whenText = (at: string, timeZone: string) =>
  `${dateText(at, timeZone)} at ${timeText(at, timeZone)}`;

/** "Jun" */
export const monthText = show({ month: 'short' });

/** "15" */
export const dayOfMonthText = show({ day: 'numeric' });

/** "Eastern Time" */
export const zoneText = (timeZone: string) =>
  new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longGeneric' })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName')?.value;

/** The plain day on which an instant falls. Swedish dates are written YYYY-MM-DD. */
export const dayIn = (at: string | number, timeZone: string) =>
  new Date(at).toLocaleDateString('sv-SE', { timeZone });
