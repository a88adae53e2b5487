import {
  invoiceLinesFor,
  invoiceNumber,
  invoiceTotals,
  Refusal,
  usualDueDay,
  type InvoiceLine,
  type Parsed,
} from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as companyModel from '../models/company.model';
import * as invoiceModel from '../models/invoice.model';
import { companyToday } from '../utils/companyDays';
import { announceInvoice, lockInvoice, saveInvoice } from './invoice.service';
import { queueClosingMail } from './invoiceClosing.service';
import { queueInvoiceMail } from './invoiceMail.service';
import { getJob } from './job.service';
import { write } from './write';

/** One at a time in a company, and with its currency and tax held still. */
const writeInTurn = <T>(ctx: CompanyContext, change: (tx: CompanyContext) => Promise<T>) =>
  write(ctx, async (tx) => change({ ...tx, company: await companyModel.lock(tx) }));

const draftColumns = (ctx: CompanyContext, lines: InvoiceLine[], dueAt: string | null) => ({
  lines,
  ...invoiceTotals(lines, ctx.company.taxPercent),
  dueAt: dueAt ?? usualDueDay(companyToday(ctx)),
  dueAtChosen: dueAt !== null,
});

export function createInvoice(ctx: CompanyContext, draft: Parsed<'createInvoice'>) {
  return writeInTurn(ctx, async (tx) => {
    const job = await getJob(tx, draft.id);
    if (await invoiceModel.findForJob(tx, job.id)) {
      throw new Refusal('INVOICE_EXISTS', 'This job has an invoice. Void it to make another.');
    }
    const { lines = invoiceLinesFor(job), dueAt = null } = draft;
    const { id } = await invoiceModel.insert(tx, {
      jobId: job.id,
      clientId: job.clientId,
      ...draftColumns(tx, lines, dueAt),
    });
    return announceInvoice(tx, id);
  });
}

export function updateInvoice(ctx: CompanyContext, { id, ...changes }: Parsed<'updateInvoice'>) {
  return write(ctx, async (tx) => {
    const draft = await lockInvoice(tx, id, 'changed');
    const { lines = draft.lines, dueAt = draft.dueAtChosen ? draft.dueAt : null } = changes;
    return saveInvoice(tx, id, draftColumns(tx, lines, dueAt));
  });
}

/** Gives a draft the company's next number and freezes it. */
export function issueInvoice(ctx: CompanyContext, id: string) {
  return writeInTurn(ctx, async (tx) => {
    const draft = await lockInvoice(tx, id, 'sent');
    const { clientId, billedTo, subtotal, taxPercent, tax, total, dueAt } = draft;
    const frozen = { clientId, billedTo, subtotal, taxPercent, tax, total, dueAt };
    const serial = (await invoiceModel.lastSerial(tx)) + 1;
    return saveInvoice(tx, id, {
      ...frozen,
      serial,
      number: invoiceNumber(serial),
      sentAt: tx.now(),
      // Nobody is chased, or kept from their photos, over nothing.
      ...(total === 0
        ? { state: 'paid', paidAt: tx.now() }
        : { state: 'sent', nextReminderOn: dueAt }),
    });
  });
}

export function sendInvoice(ctx: CompanyContext, id: string) {
  return write(ctx, async (tx) => {
    const invoice = await issueInvoice(tx, id);
    await queueInvoiceMail(tx, id);
    return invoice;
  });
}

export function resendInvoice(ctx: CompanyContext, id: string) {
  return write(ctx, async (tx) => {
    const invoice = await lockInvoice(tx, id, 'sent again');
    await queueInvoiceMail(tx, id);
    return invoice;
  });
}

export function voidInvoice(ctx: CompanyContext, id: string, { tellClient = false } = {}) {
  return write(ctx, async (tx) => {
    const { sentAt } = await lockInvoice(tx, id, 'voided');
    if (tellClient && sentAt) await queueClosingMail(tx, id, 'void');
    return saveInvoice(tx, id, { state: 'void' });
  });
}
