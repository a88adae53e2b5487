import type { Paging } from '@dormer/domain';
import type { Insertable } from 'kysely';
import { pageBy, type Tenant } from './query';
import type { DB } from './tables';

export const page = ({ db, company }: Tenant, threadId: string, paging: Paging) =>
  pageBy(
    db
      .selectFrom('messages')
      .innerJoin('members', 'members.id', 'messages.memberId')
      .selectAll('messages')
      .select('members.name as memberName')
      .where('messages.companyId', '=', company.id)
      .where('threadId', '=', threadId),
    { keys: ['messages.number'], direction: 'desc' },
    paging,
  );

export const insert = (
  { db, company }: Tenant,
  values: Omit<Insertable<DB['messages']>, 'companyId'>,
) =>
  db
    .insertInto('messages')
    .values({ ...values, companyId: company.id })
    .returningAll()
    .executeTakeFirstOrThrow();
