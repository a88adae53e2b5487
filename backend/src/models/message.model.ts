import type { Paging } from '@dormer/domain';
import { inserterOf } from './inserter';
import { pageBy, type Tenant } from './query';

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

export const insert = inserterOf('messages');
