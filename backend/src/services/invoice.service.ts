import {
  found,
  invoiceProblem,
  invoiceStateOn,
  invoiceTotals,
  Refusal,
  usualDueDay,
  type Invoice,
  type InvoiceStep,
  type Page,
  type Paging,
  type Parsed,
} from '@dormer/domain';
import type { ClientContext, CompanyContext } from '../context';
import * as invoiceModel from '../models/invoice.model';
import type { InvoiceChanges, InvoiceRow } from '../models/invoice.model';
import { companyToday } from '../utils/companyDays';
import { announce } from './write';

/** A draft shows what sending it today would freeze. */
function asOf(today: string, { company }: CompanyContext, row: InvoiceRow): Invoice {
  const invoice = { ...row, clientId: row.payerId, billedTo: row.payer };
  if (row.state !== 'draft') return { ...invoice, state: invoiceStateOn(row, today) };
  return {
    ...invoice,
    ...invoiceTotals(row.lines, company.taxPercent),
    dueAt: row.dueAtChosen ? row.dueAt : usualDueDay(today),
  };
}

function showPage(ctx: CompanyContext, page: Page<InvoiceRow>) {
  const today = companyToday(ctx);
  return { ...page, items: page.items.map((row) => asOf(today, ctx, row)) };
}

export const listInvoices = async (ctx: CompanyContext, filter: Parsed<'listInvoices'>) =>
  showPage(ctx, await invoiceModel.page(ctx, filter, companyToday(ctx)));

export const listOwnInvoices = async (ctx: ClientContext, paging: Paging) =>
  showPage(ctx, await invoiceModel.pageSentTo(ctx, ctx.client.id, paging));

export const getInvoice = async (ctx: CompanyContext, id: string) =>
  asOf(companyToday(ctx), ctx, found(await invoiceModel.find(ctx, id), 'invoice'));

/** To a client, a draft does not exist. */
export const wasSentTo = ({ client }: ClientContext, invoice: Invoice) =>
  !!invoice.sentAt && invoice.clientId === client.id;

export async function getOwnInvoice(ctx: ClientContext, id: string) {
  const invoice = await getInvoice(ctx, id);
  return found(wasSentTo(ctx, invoice) ? invoice : null, 'invoice');
}

/** The job's one invoice that is not void. It may be a draft. */
export async function findInvoiceOfJob(ctx: CompanyContext, jobId: string) {
  const row = await invoiceModel.findForJob(ctx, jobId);
  return row ? asOf(companyToday(ctx), ctx, row) : null;
}

/** Reads an invoice and keeps others from changing it. It refuses if its state rules out `step`. */
export async function lockInvoice(tx: CompanyContext, id: string, step?: InvoiceStep) {
  await invoiceModel.lock(tx, id);
  const invoice = await getInvoice(tx, id);
  const problem = step && invoiceProblem(step, invoice);
  if (problem) throw Refusal.of(problem);
  return invoice;
}

/** Tells the owners that an invoice has changed, and gives it as it now is. */
export async function announceInvoice(tx: CompanyContext, id: string) {
  const invoice = await getInvoice(tx, id);
  await announce(tx, 'invoice.updated', { invoiceId: id, jobId: invoice.jobId }, 'owners');
  return invoice;
}

export async function saveInvoice(tx: CompanyContext, id: string, changes: InvoiceChanges) {
  await invoiceModel.update(tx, id, changes);
  return announceInvoice(tx, id);
}
