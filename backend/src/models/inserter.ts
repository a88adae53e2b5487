import type { Insertable, Selectable } from 'kysely';
import type { Tenant } from './query';
import type { DB } from './tables';

/** A model's `insert`, for a company table whose values need no conversion. */
export const inserterOf =
  <T extends keyof DB>(table: T) =>
  ({ db, company }: Tenant, values: Omit<Insertable<DB[T]>, 'companyId'>) =>
    db
      .insertInto(table)
      .values({ ...values, companyId: company.id } as never)
      .returningAll()
      .executeTakeFirstOrThrow() as Promise<Selectable<DB[T]>>;
