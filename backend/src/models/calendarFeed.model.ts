import type { Connection, Tenant } from './query';

export const find = ({ db }: Connection, id: string) =>
  db.selectFrom('calendarFeeds').selectAll().where('id', '=', id).executeTakeFirst();

export const findForMember = ({ db, company }: Tenant, memberId: string) =>
  db
    .selectFrom('calendarFeeds')
    .select('id')
    .where('companyId', '=', company.id)
    .where('memberId', '=', memberId)
    .executeTakeFirst();

/** The member's feed, which is made if there is none. */
export const ensure = ({ db, company }: Tenant, memberId: string) =>
  db
    .insertInto('calendarFeeds')
    .values({ companyId: company.id, memberId })
    .onConflict((conflict) => conflict.columns(['companyId', 'memberId']).doUpdateSet({ memberId }))
    .returning('id')
    .executeTakeFirstOrThrow();

export const remove = ({ db, company }: Tenant, memberId: string) =>
  db
    .deleteFrom('calendarFeeds')
    .where('companyId', '=', company.id)
    .where('memberId', '=', memberId)
    .execute();
