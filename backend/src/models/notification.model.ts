import type { Insertable } from 'kysely';
import type { Tenant } from './query';
import type { DB } from './tables';

export const insert = (
  { db, company }: Tenant,
  values: Omit<Insertable<DB['notifications']>, 'companyId'>,
) =>
  db
    .insertInto('notifications')
    .values({ ...values, companyId: company.id })
    .returning('id')
    .executeTakeFirstOrThrow();
