import type { Connection, Tenant } from './query';

export const listTimeZones = ({ db }: Connection) =>
  db.selectFrom('companies').select('timeZone').distinct().execute();

/** The companies in a time zone that have a member still to be briefed on a day. */
export const listWaiting = ({ db }: Connection, timeZone: string, day: string) =>
  db
    .selectFrom('companies')
    .innerJoin('members', 'members.companyId', 'companies.id')
    .leftJoin('briefings', (join) =>
      join
        .onRef('briefings.companyId', '=', 'members.companyId')
        .onRef('briefings.memberId', '=', 'members.id')
        .on('briefings.day', '=', day),
    )
    .select(['companies.id', 'companies.plan', 'companies.trialEndsAt'])
    .distinct()
    .where('companies.timeZone', '=', timeZone)
    .where('members.authSubject', 'is not', null)
    .where('briefings.memberId', 'is', null)
    .execute();

/** Gives each member's day to only one caller, and resolves to the members that this one got. */
export async function claim({ db, company }: Tenant, memberIds: string[], day: string) {
  const claimed = await db
    .insertInto('briefings')
    // In one order, so that racing callers cannot deadlock.
    .values(memberIds.toSorted().map((memberId) => ({ companyId: company.id, memberId, day })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('memberId')
    .execute();
  return new Set(claimed.map(({ memberId }) => memberId));
}

export const removeBefore = ({ db }: Connection, day: string) =>
  db.deleteFrom('briefings').where('day', '<', day).execute();
