import type { Paging } from '@dormer/domain';
import { inserterOf } from './inserter';
import { pageBy, type Connection, type Tenant } from './query';

/** Across every company, the unpaid invoices whose next reminder falls on or before a day. */
export const pageWaiting = ({ db }: Connection, day: string, paging: Paging) =>
  pageBy(
    db
      .selectFrom('invoices')
      .innerJoin('companies', 'companies.id', 'invoices.companyId')
      .innerJoin('clients', 'clients.id', 'invoices.clientId')
      .select(['invoices.id', 'invoices.companyId', 'state', 'dueAt', 'nextReminderOn'])
      .select(['timeZone', 'refusedEmail', 'clients.email as clientEmail'])
      .where('state', '=', 'sent')
      .where('nextReminderOn', '<=', day),
    { keys: ['invoices.nextReminderOn', 'invoices.id'], direction: 'asc' },
    paging,
  );

export const listForInvoice = ({ db, company }: Tenant, invoiceId: string) =>
  db
    .selectFrom('invoiceReminders')
    .selectAll()
    .where('companyId', '=', company.id)
    .where('invoiceId', '=', invoiceId)
    .orderBy('daysAfterDue')
    .execute();

export const insert = inserterOf('invoiceReminders');
