import {
  addDays,
  dayOf,
  isAddressRefused,
  isReminderHour,
  reminderDue,
  timeOf,
  type Invoice,
} from '@dormer/domain';
import { isMailServerAway, isUndeliverable } from '../adapters/mail.adapter';
import type { CompanyContext, Context } from '../context';
import { reminderLetter } from '../mails/invoice.mail';
import { clientLetter } from '../mails/letter';
import * as reminderModel from '../models/invoiceReminder.model';
import { companyToday } from '../utils/companyDays';
import { asCompany } from './caller.service';
import { lockInvoice, saveInvoice } from './invoice.service';
import { noteRefusedAddress } from './invoiceMail.service';
import { write } from './write';

const PAGE_SIZE = 500;
/** Each holds a database connection while the mail server answers. */
const SENDERS = 4;
/** After this many in a row, a run does not wait out a time-out for every other invoice. */
const MAX_UNANSWERED = 8;

export const listReminders = reminderModel.listForInvoice;

async function* invoicesToRemind(ctx: Context, byOperator: boolean) {
  // No time zone is more than a day ahead of UTC.
  const latestDay = addDays(dayOf(ctx.now(), 'UTC'), 1);
  let cursor: string | undefined;
  do {
    const page = await reminderModel.pageWaiting(ctx, latestDay, { cursor, limit: PAGE_SIZE });
    for (const { timeZone, ...invoice } of page.items) {
      const mayTry =
        byOperator || (isReminderHour(timeOf(ctx.now(), timeZone)) && !isAddressRefused(invoice));
      if (mayTry && reminderDue(invoice, dayOf(ctx.now(), timeZone))) yield invoice;
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/**
 * The invoice stays locked until the mail server has answered, so another run or a payment comes
 * wholly before or after. If the mail is not accepted, the count rolls back.
 */
function remind(ctx: CompanyContext, id: string): Promise<'sent' | 'refused' | undefined> {
  let mailed: Invoice | undefined;
  return write(ctx, async (tx) => {
    const invoice = await lockInvoice(tx, id);
    const due = reminderDue(invoice, companyToday(tx));
    if (!due) return undefined;

    await reminderModel.insert(tx, {
      invoiceId: id,
      daysAfterDue: due.daysAfterDue,
      email: invoice.clientEmail,
      sentAt: tx.now(),
    });
    await saveInvoice(tx, id, {
      remindersSent: invoice.remindersSent + 1,
      lastReminderAt: tx.now(),
      nextReminderOn: due.nextReminderOn,
      refusedEmail: null,
    });
    mailed = invoice;
    await tx.mailer.send(clientLetter(tx, reminderLetter(tx, invoice)));
    return 'sent' as const;
  }).catch(async (error: unknown) => {
    if (!mailed || !isUndeliverable(error)) throw error;
    await noteRefusedAddress(ctx, mailed);
    return 'refused' as const;
  });
}

/** Sends every company's reminders that are due. One that fails waits for the next run. */
export async function sendInvoiceReminders(ctx: Context, { byOperator = false } = {}) {
  const invoices = invoicesToRemind(ctx, byOperator);
  const outcome = { sent: 0, refused: 0, failed: 0 };
  let unanswered = 0;

  async function sender() {
    for await (const { companyId, id } of invoices) {
      try {
        const result = await remind(await asCompany(ctx, companyId), id);
        if (result) outcome[result]++;
        unanswered = 0;
      } catch (error) {
        outcome.failed++;
        ctx.log.warn('A reminder was not sent', { invoiceId: id, cause: String(error) });
        if (isMailServerAway(error) && ++unanswered >= MAX_UNANSWERED) return;
      }
    }
  }
  await Promise.all(Array.from({ length: SENDERS }, sender));
  return outcome;
}
