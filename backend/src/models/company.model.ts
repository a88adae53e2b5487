import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Connection, Tenant } from './query';
import type { DB } from './tables';

export type CompanyRow = Selectable<DB['companies']>;

export const find = ({ db }: Connection, id: string) =>
  db.selectFrom('companies').selectAll().where('id', '=', id).executeTakeFirst();

export const findByAccount = ({ db }: Connection, accountId: string) =>
  db
    .selectFrom('companies')
    .selectAll()
    .where(
      'id',
      '=',
      db.selectFrom('members').select('companyId').where('authSubject', '=', accountId),
    )
    .executeTakeFirst();

/** By the company's slug or one that it had before. */
export const findBySlug = ({ db }: Connection, slug: string) =>
  db
    .selectFrom('companies')
    .innerJoin('portalSlugs', 'portalSlugs.companyId', 'companies.id')
    .selectAll('companies')
    .where('slug', '=', slug)
    .executeTakeFirst();

export const lock = ({ db, company }: Tenant) =>
  db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', company.id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

export const insert = ({ db }: Connection, values: Insertable<DB['companies']>) =>
  db.insertInto('companies').values(values).returningAll().executeTakeFirstOrThrow();

export const update = ({ db, company }: Tenant, changes: Updateable<DB['companies']>) =>
  db
    .updateTable('companies')
    .set({ ...changes, id: company.id })
    .where('id', '=', company.id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Takes a slug unless another company has, or once had, it. */
export async function reserveSlug({ db, company }: Tenant, slug: string) {
  const holder = await db
    .insertInto('portalSlugs')
    .values({ slug, companyId: company.id })
    .onConflict((conflict) => conflict.column('slug').doUpdateSet({ slug }))
    .returning('companyId')
    .executeTakeFirstOrThrow();
  return holder.companyId === company.id;
}

/** Every company table follows, by its foreign key. */
export const remove = ({ db, company }: Tenant) =>
  db.deleteFrom('companies').where('id', '=', company.id).execute();
