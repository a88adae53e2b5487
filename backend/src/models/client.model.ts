import type { Paging } from '@dormer/domain';
import { sql, type Insertable, type Updateable } from 'kysely';
import { containing, pageBy, type Tenant } from './query';
import type { DB } from './tables';

const ofCompany = ({ db, company }: Tenant) =>
  db.selectFrom('clients').selectAll().where('companyId', '=', company.id);

export const find = (tenant: Tenant, id: string) =>
  ofCompany(tenant).where('id', '=', id).executeTakeFirst();

export const findByEmail = (tenant: Tenant, email: string) =>
  ofCompany(tenant).where('email', '=', email).executeTakeFirst();

export function page(tenant: Tenant, { q, ...paging }: Paging & { q?: string }) {
  const searched = q
    ? ofCompany(tenant).where(
        sql`concat_ws(' ', name, email, brokerage, phone)`,
        'ilike',
        containing(q),
      )
    : ofCompany(tenant);
  return pageBy(searched, { keys: [sql`lower(name)`, 'id'], direction: 'asc' }, paging);
}

export function figuresOf({ db, company }: Tenant, id: string) {
  const theirs = sql`company_id = ${company.id} AND client_id = ${id}`;
  const liveJobs = sql`jobs WHERE ${theirs} AND stage <> 'cancelled'`;
  const invoiced = (state: 'sent' | 'paid') =>
    sql<number>`(SELECT coalesce(sum(total), 0) FROM invoices WHERE ${theirs} AND state = ${state})`;
  return db
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM ${liveJobs})`.as('jobCount'),
      sql<number>`(SELECT coalesce(sum(quote_total), 0) FROM ${liveJobs} AND historical AND NOT EXISTS (
        SELECT FROM invoices
        WHERE company_id = jobs.company_id AND job_id = jobs.id AND state IN ('sent', 'paid')))`.as(
        'importedRevenue',
      ),
      invoiced('paid').as('paid'),
      invoiced('sent').as('unpaid'),
    ])
    .executeTakeFirstOrThrow();
}

/** Gives nothing back when the address is already a client's. */
export const insert = (
  { db, company }: Tenant,
  values: Omit<Insertable<DB['clients']>, 'companyId'>,
) =>
  db
    .insertInto('clients')
    .values({ ...values, companyId: company.id })
    .onConflict((conflict) => conflict.columns(['companyId', 'email']).doNothing())
    .returningAll()
    .executeTakeFirst();

export const update = ({ db, company }: Tenant, id: string, changes: Updateable<DB['clients']>) =>
  db
    .updateTable('clients')
    .set({ ...changes, id })
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
