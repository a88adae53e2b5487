import type { Paging } from '@dormer/domain';
import { inserterOf } from './inserter';
import { pageBy, type Connection, type Tenant } from './query';

const inboxOf = ({ db, company }: Tenant, memberId: string) =>
  db
    .selectFrom('notifications')
    .where('companyId', '=', company.id)
    .where('memberId', '=', memberId);

export const page = (tenant: Tenant, memberId: string, paging: Paging) =>
  pageBy(
    inboxOf(tenant, memberId).selectAll(),
    { keys: ['createdAt', 'position'], direction: 'desc' },
    paging,
  );

export const find = (tenant: Tenant, memberId: string, id: string) =>
  inboxOf(tenant, memberId).selectAll().where('id', '=', id).executeTakeFirst();

export const countUnread = (tenant: Tenant, memberId: string) =>
  inboxOf(tenant, memberId)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();

export const insert = inserterOf('notifications');

/** One of a member's notifications or, without `id`, all of them. */
export function markRead({ db, company }: Tenant, memberId: string, readAt: string, id?: string) {
  const query = db
    .updateTable('notifications')
    .set({ readAt })
    .where('companyId', '=', company.id)
    .where('memberId', '=', memberId)
    .where('readAt', 'is', null);
  return (id ? query.where('id', '=', id) : query).execute();
}

export const removeAllOf = ({ db, company }: Tenant, memberId: string) =>
  db
    .deleteFrom('notifications')
    .where('companyId', '=', company.id)
    .where('memberId', '=', memberId)
    .execute();

export const removeBefore = ({ db }: Connection, at: string) =>
  db.deleteFrom('notifications').where('createdAt', '<', at).execute();
