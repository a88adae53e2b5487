import { showTime, showZone, type PortalJob } from '@dormer/domain';

const show = (options: Intl.DateTimeFormatOptions) => (at: string, timeZone: string) =>
  new Date(at).toLocaleString('en-US', { ...options, timeZone });

/** "Tue, Jun 15, 2027" */
export const dateText = show({ weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' });

/** "Tue, Jun 15, 2027 at 10:30 AM EDT" */
export const whenText = (at: string, timeZone: string) =>
  `${dateText(at, timeZone)} at ${showTime(at, timeZone)} ${showZone(at, timeZone)}`;

/** An imported past order may have come with no time of day. */
export const startText = (
  { startAt, source, stage }: { startAt: string } & Partial<Pick<PortalJob, 'source' | 'stage'>>,
  timeZone: string,
) => (source === 'import' && stage !== 'pending' ? dateText : whenText)(startAt, timeZone);

/** "Jun" */
export const monthText = show({ month: 'short' });

/** "15" */
export const dayOfMonthText = show({ day: 'numeric' });

/** "Eastern Time" */
export const zoneText = (timeZone: string) =>
  new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longGeneric' })
    .formatToParts()
    .find(({ type }) => type === 'timeZoneName')?.value;
