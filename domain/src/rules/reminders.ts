import type { Invoice } from '../schemas/invoice.schema';
import { addDays, daysBetween } from './instants';
import { isUnpaid } from './invoice';

const DAYS_AFTER_DUE = [0, 3, 7];

/** Whether the scheduler may write to clients at this wall-clock time, HH:mm. */
export const isReminderHour = (time: string) => time >= '08:00' && time < '18:00';

/** The scheduler leaves such an address alone until it changes, or a mail to it gets through. */
export const isAddressRefused = (invoice: Pick<Invoice, 'clientEmail' | 'refusedEmail'>) =>
  invoice.refusedEmail === invoice.clientEmail;

/** The latest reminder reached, unless it has gone already. Earlier ones lapse. */
export function reminderDue(
  invoice: Pick<Invoice, 'state' | 'dueAt' | 'nextReminderOn'>,
  today: string,
) {
  const { dueAt, nextReminderOn } = invoice;
  if (!isUnpaid(invoice) || !nextReminderOn || today < nextReminderOn) return undefined;

  const late = daysBetween(dueAt, today);
  const next = DAYS_AFTER_DUE.find((days) => days > late);
  return {
    daysAfterDue: Math.max(...DAYS_AFTER_DUE.filter((days) => days <= late)),
    nextReminderOn: next === undefined ? null : addDays(dueAt, next),
  };
}
