import { dayOf, instantAt, isDay, Refusal, showMoney, type Parsed } from '@dormer/domain';
import type { ClientContext, CompanyContext } from '../context';
import { companyToday } from '../utils/companyDays';
import { getOwnInvoice, lockInvoice, saveInvoice } from './invoice.service';
import { queueClosingMail } from './invoiceClosing.service';
import { notify } from './notify.service';
import { write } from './write';

function paymentInstant(ctx: CompanyContext, when: string) {
  const zone = ctx.company.timeZone;
  // Noon stays on its day if the company later corrects its time zone.
  const at = isDay(when) ? instantAt(when, '12:00', zone) : when;
  if (dayOf(at, zone) <= companyToday(ctx)) return at;
  throw Refusal.ofField('PAID_IN_FUTURE', 'paidAt', 'The day of payment cannot be after today.');
}

export function markInvoicePaid(ctx: CompanyContext, payment: Parsed<'markInvoicePaid'>) {
  const { id, paymentRef, paidAt = ctx.now(), tellClient } = payment;
  return write(ctx, async (tx) => {
    await lockInvoice(tx, id, 'marked paid');
    if (tellClient) await queueClosingMail(tx, id, 'paid');
    return saveInvoice(tx, id, { state: 'paid', paidAt: paymentInstant(tx, paidAt), paymentRef });
  });
}

export function markInvoiceUnpaid(ctx: CompanyContext, id: string) {
  return write(ctx, async (tx) => {
    await lockInvoice(tx, id, 'marked unpaid');
    const noPayment = { paidAt: null, paymentRef: null, paymentReportedAt: null };
    return saveInvoice(tx, id, { state: 'sent', ...noPayment });
  });
}

/** The client's "I've paid". The owners are told once, and the invoice stays unpaid. */
export function reportPayment(ctx: ClientContext, id: string) {
  return write(ctx, async (tx) => {
    await getOwnInvoice(tx, id);
    const invoice = await lockInvoice(tx, id, 'marked paid');
    if (invoice.paymentReportedAt) return invoice;

    await notify(tx, 'owners', {
      kind: 'invoice',
      title: `${tx.client.name} says ${invoice.number} is paid`,
      body: `Mark it paid once ${showMoney(invoice.total, tx.company.currency)} has reached you.`,
      path: `/invoices/${id}`,
    });
    return saveInvoice(tx, id, { paymentReportedAt: tx.now() });
  });
}
