import type { Paging } from '@dormer/domain';
import { sql, type Insertable } from 'kysely';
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
