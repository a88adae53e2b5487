import type { Paging } from '@dormer/domain';
import { sql, type InferResult } from 'kysely';
import { pageBy, type Tenant } from './query';

const PREVIEW_LENGTH = 200;

/** A member at a message of a thread. */
interface Place {
  threadId: string;
  memberId: string;
  number: number;
}

const asSeenBy = ({ db, company }: Tenant, memberId: string) =>
  db
    .selectFrom('threads')
    .leftJoin('jobs', 'jobs.id', 'threads.jobId')
    .innerJoin('messages', (join) =>
      join
        .onRef('messages.companyId', '=', 'threads.companyId')
        .onRef('messages.threadId', '=', 'threads.id')
        .onRef('messages.number', '=', 'threads.lastNumber'),
    )
    .innerJoin('members', 'members.id', 'messages.memberId')
    .leftJoin('threadReaders', (join) =>
      join
        .onRef('threadReaders.companyId', '=', 'threads.companyId')
        .onRef('threadReaders.threadId', '=', 'threads.id')
        .on('threadReaders.memberId', '=', memberId),
    )
    .select(['threads.id', 'jobs.address', 'unread', 'members.name as memberName', 'sentAt'])
    .select(sql<string>`left(messages.body, ${PREVIEW_LENGTH})`.as('body'))
    .where('threads.companyId', '=', company.id);

export type ThreadRow = InferResult<ReturnType<typeof asSeenBy>>[number];

export const find = (tenant: Tenant, memberId: string, id: string) =>
  asSeenBy(tenant, memberId).where('threads.id', '=', id).executeTakeFirst();

export const pageOfJobs = (tenant: Tenant, memberId: string, paging: Paging) =>
  pageBy(
    asSeenBy(tenant, memberId).where('threads.jobId', 'is not', null),
    { keys: ['threads.lastSentAt', 'threads.id'], direction: 'desc' },
    paging,
  );

/** The row stays locked until the commit, so a thread's messages appear in their numbers' order. */
export const takeNumber = (
  { db, company }: Tenant,
  thread: { id: string; jobId: string | null },
  now: string,
) =>
  db
    .insertInto('threads')
    .values({ ...thread, companyId: company.id, lastNumber: 1, lastSentAt: now })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'id']).doUpdateSet({
        lastNumber: sql`threads.last_number + 1`,
        lastSentAt: sql`greatest(threads.last_sent_at, excluded.last_sent_at)`,
      }),
    )
    .returning(['lastNumber as number', 'lastSentAt as sentAt'])
    .executeTakeFirstOrThrow();

/** Counts a new message as unread for everyone but its sender, who is now up to date. */
export const deliver = ({ db, company }: Tenant, { threadId, memberId, number }: Place) =>
  sql`
    INSERT INTO thread_readers (company_id, thread_id, member_id, last_number, unread)
    SELECT company_id, ${threadId}, id, ${number}, (id <> ${memberId})::integer
    FROM members WHERE company_id = ${company.id} AND auth_subject IS NOT NULL
    ON CONFLICT (company_id, thread_id, member_id) DO UPDATE SET
      last_number = excluded.last_number,
      unread = CASE WHEN excluded.unread = 0 THEN 0 ELSE thread_readers.unread + 1 END
  `.execute(db);

export const markRead = ({ db, company }: Tenant, { threadId, memberId, number }: Place) =>
  db
    .updateTable('threadReaders')
    .set({ unread: sql`least(unread, greatest(last_number - ${number}, 0))` })
    .where('companyId', '=', company.id)
    .where('threadId', '=', threadId)
    .where('memberId', '=', memberId)
    .execute();

export const countUnread = ({ db, company }: Tenant, memberId: string) =>
  db
    .selectFrom('threadReaders')
    .select(sql<number>`coalesce(sum(unread), 0)`.as('count'))
    .where('companyId', '=', company.id)
    .where('memberId', '=', memberId)
    .where('unread', '>', sql.lit(0))
    .executeTakeFirstOrThrow();
