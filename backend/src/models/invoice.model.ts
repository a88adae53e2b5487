import type { BilledTo, InvoiceFilter, Paging } from '@dormer/domain';
import { sql, type InferResult, type Insertable, type Updateable } from 'kysely';
import { containing, json, pageBy, type Tenant } from './query';
import type { DB } from './tables';

// Until it is sent, an invoice is for whoever its job is for.
const payerId = sql<string>`CASE invoices.state WHEN 'draft' THEN jobs.client_id ELSE invoices.client_id END`;
const billedTo = sql<BilledTo>`coalesce(invoices.billed_to, jsonb_build_object(
  'name', clients.name, 'brokerage', clients.brokerage, 'address', jobs.address))`;

const ofCompany = ({ db, company }: Tenant) =>
  db
    .selectFrom('invoices')
    .innerJoin('jobs', 'jobs.id', 'invoices.jobId')
    .innerJoin('clients', (join) => join.on('clients.id', '=', payerId))
    .selectAll('invoices')
    .select(['clients.id as payerId', 'clients.email as clientEmail', billedTo.as('payer')])
    .where('invoices.companyId', '=', company.id);

export type InvoiceRow = InferResult<ReturnType<typeof ofCompany>>[number];
export type InvoiceChanges = Updateable<DB['invoices']>;

const NEWEST_FIRST = { keys: ['invoices.position'], direction: 'desc' as const };

export const find = (tenant: Tenant, id: string) =>
  ofCompany(tenant).where('invoices.id', '=', id).executeTakeFirst();

/** The job's one invoice that is not void. */
export const findForJob = (tenant: Tenant, jobId: string) =>
  ofCompany(tenant)
    .where('invoices.jobId', '=', jobId)
    .where('invoices.state', '<>', 'void')
    .executeTakeFirst();

export function page(tenant: Tenant, filter: InvoiceFilter & Paging, today: string) {
  const { state, clientId, q } = filter;
  let query = ofCompany(tenant);
  if (state) query = query.where('invoices.state', '=', state === 'overdue' ? 'sent' : state);
  if (state === 'sent') query = query.where('invoices.dueAt', '>=', today);
  if (state === 'overdue') query = query.where('invoices.dueAt', '<', today);
  if (clientId) {
    // The second condition only lets the indexes narrow the search.
    query = query
      .where('clients.id', '=', clientId)
      .where((eb) => eb.or({ 'invoices.clientId': clientId, 'invoices.state': 'draft' }));
  }
  if (q) {
    const words = sql`concat_ws(' ', invoices.number, clients.name, jobs.address)`;
    query = query.where(words, 'ilike', containing(q));
  }
  return pageBy(query, NEWEST_FIRST, filter);
}

export const pageSentTo = (tenant: Tenant, clientId: string, paging: Paging) =>
  pageBy(
    ofCompany(tenant)
      .where('invoices.clientId', '=', clientId)
      .where('invoices.sentAt', 'is not', null),
    NEWEST_FIRST,
    paging,
  );

export const lock = ({ db, company }: Tenant, id: string) =>
  db
    .selectFrom('invoices')
    .select('id')
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();

export async function lastSerial({ db, company }: Tenant) {
  const { serial } = await db
    .selectFrom('invoices')
    .select(({ fn }) => fn.max('serial').as('serial'))
    .where('companyId', '=', company.id)
    .executeTakeFirstOrThrow();
  return serial ?? 0;
}

export const insert = (
  { db, company }: Tenant,
  values: Omit<Insertable<DB['invoices']>, 'companyId'>,
) =>
  db
    .insertInto('invoices')
    .values({ ...values, lines: json(values.lines), companyId: company.id })
    .returning('id')
    .executeTakeFirstOrThrow();

export const update = ({ db, company }: Tenant, id: string, changes: InvoiceChanges) =>
  db
    .updateTable('invoices')
    .set({ ...changes, lines: changes.lines && json(changes.lines) })
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .execute();
