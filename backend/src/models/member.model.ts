import type { Point } from '@dormer/domain';
import { sql, type InferResult, type Insertable, type Updateable } from 'kysely';
import type { Connection, Tenant } from './query';
import type { DB } from './tables';

// The join leaves out removed members, who have no account.
const current = ({ db }: Connection) =>
  db
    .selectFrom('members')
    .innerJoin('accounts', 'accounts.id', 'members.authSubject')
    .select([
      'members.id',
      'members.companyId',
      'members.name',
      'members.role',
      'members.pushEnabled',
      'accounts.id as authSubject',
      'accounts.email',
      sql<Point | null>`CASE WHEN home_lat IS NOT NULL
        THEN json_build_object('lat', home_lat, 'lng', home_lng) END`.as('homeBase'),
    ]);

export type MemberRow = InferResult<ReturnType<typeof current>>[number];

const ofCompany = (tenant: Tenant) =>
  current(tenant).where('members.companyId', '=', tenant.company.id);

export const list = (tenant: Tenant) => ofCompany(tenant).orderBy('members.name').execute();

export const find = (tenant: Tenant, id: string) =>
  ofCompany(tenant).where('members.id', '=', id).executeTakeFirst();

export const findByAccount = (connection: Connection, accountId: string) =>
  current(connection).where('accounts.id', '=', accountId).executeTakeFirst();

export const emailOf = async (connection: Connection, id: string) =>
  (await current(connection).where('members.id', '=', id).executeTakeFirst())?.email;

export const insert = (
  { db, company }: Tenant,
  values: Omit<Insertable<DB['members']>, 'companyId'>,
) =>
  db
    .insertInto('members')
    .values({ ...values, companyId: company.id })
    .onConflict((conflict) => conflict.column('authSubject').doNothing())
    .returning('id')
    .executeTakeFirst();

export const update = ({ db, company }: Tenant, id: string, changes: Updateable<DB['members']>) =>
  db
    .updateTable('members')
    .set({ ...changes, id })
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .execute();
