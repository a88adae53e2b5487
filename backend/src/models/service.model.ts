import type { Insertable, Updateable } from 'kysely';
import { json, type Tenant } from './query';
import type { DB } from './tables';

export const list = ({ db, company }: Tenant) =>
  db
    .selectFrom('services')
    .selectAll()
    .where('companyId', '=', company.id)
    .orderBy('addOn')
    .orderBy('position')
    .execute();

export const insert = (
  { db, company }: Tenant,
  values: Omit<Insertable<DB['services']>, 'companyId'>,
) =>
  db
    .insertInto('services')
    .values({ ...values, tiers: json(values.tiers), companyId: company.id })
    .returningAll()
    .executeTakeFirstOrThrow();

export const update = ({ db, company }: Tenant, id: string, changes: Updateable<DB['services']>) =>
  db
    .updateTable('services')
    .set({ ...changes, id, tiers: changes.tiers && json(changes.tiers) })
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
