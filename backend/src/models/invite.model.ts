import { inserterOf } from './inserter';
import type { Connection, Tenant } from './query';

export const listOpen = ({ db, company }: Tenant, now: string) =>
  db
    .selectFrom('invites')
    .selectAll()
    .where('companyId', '=', company.id)
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc')
    .execute();

export const insert = inserterOf('invites');

export const remove = ({ db, company }: Tenant, id: string) =>
  db
    .deleteFrom('invites')
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();

export const removeAll = ({ db, company }: Tenant) =>
  db.deleteFrom('invites').where('companyId', '=', company.id).execute();

export const take = ({ db }: Connection, code: string, now: string) =>
  db
    .deleteFrom('invites')
    .where('code', '=', code)
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
