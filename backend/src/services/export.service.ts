import {
  dayOf,
  decimalsOf,
  INVOICE_STATE_LABELS,
  minutesBetween,
  STAGE_LABELS,
  timeOf,
  toDecimalText,
  type ExportKind,
  type Page,
  type Paging,
} from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as exportModel from '../models/export.model';
import { writeCsv, type CsvRow } from '../spreadsheets/csv';
import { companyToday } from '../utils/companyDays';
import { listClients } from './client.service';
import { listInvoices } from './invoice.service';

const BATCH_ROWS = 200;

/** A whole list as CSV, a page at a time. `columns` gives each heading's cell. */
function csvOf<Item>(
  readPage: (paging: Paging) => Promise<Page<Item>>,
  columns: Record<string, (item: Item) => CsvRow[number]>,
) {
  async function* batches() {
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await readPage({ cursor, limit: BATCH_ROWS });
      yield items.map((item) => Object.values(columns).map((cellOf) => cellOf(item)));
      cursor = nextCursor ?? undefined;
    } while (cursor);
  }
  return writeCsv(Object.keys(columns), batches());
}

// Clients and jobs carry headings that an import knows.
function contentOf(ctx: CompanyContext, kind: ExportKind) {
  const { currency, timeZone } = ctx.company;
  const money = (minor: number) => toDecimalText(minor, decimalsOf(currency));
  const day = (at: string | null) => at && dayOf(at, timeZone);

  switch (kind) {
    case 'clients':
      return csvOf((paging) => listClients(ctx, paging), {
        Name: (client) => client.name,
        'E-mail': (client) => client.email,
        Phone: (client) => client.phone,
        Brokerage: (client) => client.brokerage,
      });
    case 'jobs':
      return csvOf((paging) => exportModel.pageJobs(ctx, paging), {
        Client: (job) => job.clientName,
        'E-mail': (job) => job.email,
        Phone: (job) => job.phone,
        Brokerage: (job) => job.brokerage,
        'Property address': (job) => job.address,
        'Shoot date': (job) => day(job.startAt),
        Time: (job) => timeOf(job.startAt, timeZone),
        Minutes: (job) => minutesBetween(job.startAt, job.endAt),
        'Square feet': (job) => job.sqft,
        Services: (job) => job.lines.map(({ name }) => name).join(', '),
        Amount: (job) => money(job.quoteTotal),
        Currency: () => currency,
        Stage: (job) => STAGE_LABELS[job.stage],
        Photographer: (job) => job.photographerName,
      });
    case 'invoices':
      return csvOf((paging) => listInvoices(ctx, paging), {
        Number: (invoice) => invoice.number,
        Status: (invoice) => INVOICE_STATE_LABELS[invoice.state],
        Client: (invoice) => invoice.billedTo.name,
        'E-mail': (invoice) => invoice.clientEmail,
        Brokerage: (invoice) => invoice.billedTo.brokerage,
        'Property address': (invoice) => invoice.billedTo.address,
        Lines: (invoice) => invoice.lines.map(({ label }) => label).join(', '),
        Subtotal: (invoice) => money(invoice.subtotal),
        Tax: (invoice) => money(invoice.tax),
        Total: (invoice) => money(invoice.total),
        Currency: () => currency,
        Sent: (invoice) => day(invoice.sentAt),
        Due: (invoice) => invoice.dueAt,
        Paid: (invoice) => day(invoice.paidAt),
        'Payment reference': (invoice) => invoice.paymentRef,
      });
  }
}

export const countExports = exportModel.countRows;

export const exportFile = (ctx: CompanyContext, kind: ExportKind) => ({
  name: `${ctx.company.name} ${kind} ${companyToday(ctx)}`,
  content: contentOf(ctx, kind),
});
