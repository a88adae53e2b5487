import { listOrderOf, type JobFilter, type Paging, type Stage } from '@dormer/domain';
import { sql, type InferResult, type Insertable, type Updateable } from 'kysely';
import { containing, json, pageBy, type Tenant } from './query';
import type { DB } from './tables';

// Not joins, so that an update can return them, and only the rows that are kept look them up.
const names = [
  sql<string>`(SELECT name FROM clients WHERE id = jobs.client_id)`.as('clientName'),
  sql<string | null>`(SELECT name FROM members WHERE id = jobs.photographer_id)`.as(
    'photographerName',
  ),
] as const;

/** The company's jobs with their people's names. Other models narrow it further. */
export const ofCompany = ({ db, company }: Tenant) =>
  db.selectFrom('jobs').selectAll('jobs').select(names).where('jobs.companyId', '=', company.id);

export type JobRow = InferResult<ReturnType<typeof ofCompany>>[number];

export const find = (tenant: Tenant, id: string) =>
  ofCompany(tenant).where('jobs.id', '=', id).executeTakeFirst();

export const lock = ({ db, company }: Tenant, id: string) =>
  db
    .selectFrom('jobs')
    .select('id')
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();

/** Here `from` and `to` are instants, and `to` is the first that is left out. */
function matching(tenant: Tenant, { q, from, to, clientId, memberId, history }: JobFilter) {
  let query = ofCompany(tenant);
  if (from) query = query.where('jobs.startAt', '>=', from);
  if (to) query = query.where('jobs.startAt', '<', to);
  if (clientId) query = query.where('jobs.clientId', '=', clientId);
  if (!history) query = query.where('jobs.historical', '=', false);
  if (q) {
    query = query.where(sql<boolean>`(address ILIKE ${containing(q)} OR client_id = ANY (ARRAY(
      SELECT id FROM clients WHERE company_id = ${tenant.company.id} AND name ILIKE ${containing(q)}
    )))`);
  }
  if (memberId) {
    query = query.where(({ eb, or, exists, selectFrom }) =>
      or([
        eb('jobs.photographerId', '=', memberId),
        exists(
          selectFrom('editTasks')
            .whereRef('editTasks.companyId', '=', 'jobs.companyId')
            .whereRef('editTasks.jobId', '=', 'jobs.id')
            .where('editTasks.editorId', '=', memberId),
        ),
      ]),
    );
  }
  return query;
}

export function page(tenant: Tenant, filter: JobFilter & Paging & { stage?: Stage }) {
  const query = matching(tenant, filter);
  return pageBy(
    filter.stage ? query.where('jobs.stage', '=', filter.stage) : query,
    { keys: ['jobs.startAt', 'jobs.id'], direction: listOrderOf(filter.stage) },
    filter,
  );
}

export const countByStage = (tenant: Tenant, filter: JobFilter) =>
  matching(tenant, filter)
    .clearSelect()
    .select(({ fn }) => ['jobs.stage', fn.countAll<number>().as('count')])
    .groupBy('jobs.stage')
    .execute();

/** The photographer's live jobs that overlap a span. Touching end to start is no overlap. */
export const listOverlapping = (tenant: Tenant, photographerId: string, from: string, to: string) =>
  ofCompany(tenant)
    .where('jobs.photographerId', '=', photographerId)
    .where('jobs.stage', '<>', 'cancelled')
    .where(sql<boolean>`tstzrange(start_at, end_at) && tstzrange(${from}, ${to})`)
    .orderBy('jobs.startAt')
    .execute();

export const listPendingFor = (tenant: Tenant, photographerId: string, from: string) =>
  ofCompany(tenant)
    .where('jobs.stage', '=', 'pending')
    .where('jobs.photographerId', '=', photographerId)
    .where('jobs.startAt', '>=', from)
    .execute();

export async function progressOf({ db, company }: Tenant, id: string) {
  const onJob = sql`company_id = ${company.id} AND job_id = ${id}`;
  return db
    .selectNoFrom([
      sql<boolean>`EXISTS (SELECT FROM edit_tasks WHERE ${onJob} AND state <> 'done')`.as(
        'hasOpenEdits',
      ),
      sql<boolean>`EXISTS (SELECT FROM invoices WHERE ${onJob} AND state <> 'void' AND state <> 'draft')`.as(
        'hasSentInvoice',
      ),
      sql<boolean>`EXISTS (SELECT FROM media_files WHERE ${onJob} AND published)`.as(
        'hasPublishedFiles',
      ),
    ])
    .executeTakeFirstOrThrow();
}

export const insert = (
  { db, company }: Tenant,
  values: Omit<Insertable<DB['jobs']>, 'companyId'>,
) =>
  db
    .insertInto('jobs')
    .values({ ...values, lines: json(values.lines), companyId: company.id })
    .returning('id')
    .executeTakeFirstOrThrow();

/** Gives nothing back if the job has changed since it was read. */
export const update = (
  { db, company }: Tenant,
  { id, updatedAt }: JobRow,
  changes: Updateable<DB['jobs']>,
  now: string,
) =>
  db
    .updateTable('jobs')
    .set({
      ...changes,
      lines: changes.lines && json(changes.lines),
      // It must grow even when two changes share a millisecond or a server's clock lags.
      updatedAt: sql`greatest(${now}, updated_at + interval '1 millisecond')`,
    })
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .where('updatedAt', '=', updatedAt)
    .returningAll()
    .returning(names)
    .executeTakeFirst();
