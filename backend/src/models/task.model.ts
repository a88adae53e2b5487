import { OPEN_TASK_GROUPS, type Paging, type TaskFilter, type TaskGroup } from '@dormer/domain';
import { sql, type InferResult, type Updateable } from 'kysely';
import type { Period } from '../utils/companyDays';
import { inserterOf } from './inserter';
import { pageBy, type Connection, type Tenant } from './query';
import type { DB } from './tables';

const isOpen = sql<boolean>`edit_tasks.state <> 'done'`;

/** `taskGroupOf(taskStateAt(…))`, for sorting and counting. */
const groupAt = (now: string) => sql<TaskGroup>`CASE
  WHEN editor_id IS NULL THEN 'unassigned'
  WHEN ${isOpen} AND deadline <= ${now} THEN 'overdue'
  ELSE edit_tasks.state::text END`;

const isDueIn = ({ from, to }: Period) => sql<boolean>`(deadline >= ${from} AND deadline < ${to})`;

// The limit makes PostgreSQL look each job up. Misjudging one company by the rest, it reads them all.
const withJobs = ({ db }: Connection) =>
  db.selectFrom('editTasks').innerJoinLateral(
    ({ selectFrom }) =>
      selectFrom('jobs')
        .selectAll('jobs')
        .whereRef('jobs.id', '=', 'editTasks.jobId')
        .limit(1)
        .as('jobs'),
    (join) => join.onTrue(),
  );

const ofCompany = (tenant: Tenant) =>
  withJobs(tenant)
    .leftJoin('members as editor', 'editor.id', 'editTasks.editorId')
    .leftJoin('members as decliner', 'decliner.id', 'editTasks.declinedById')
    .selectAll('editTasks')
    .select([
      'jobs.address',
      'jobs.stage',
      'editor.name as editorName',
      'decliner.name as declinedByName',
      sql<number>`(SELECT count(*) FROM media_files
        WHERE (company_id, job_id, edit_task_id) = (jobs.company_id, jobs.id, edit_tasks.id)
          AND status <> 'failed')`.as('finalCount'),
    ])
    .where('editTasks.companyId', '=', tenant.company.id);

export type TaskRow = InferResult<ReturnType<typeof ofCompany>>[number];

/** A cancelled job keeps its tasks, out of sight, so that restoring it brings them back. */
const queued = (tenant: Tenant) => ofCompany(tenant).where('jobs.stage', '<>', 'cancelled');

export const find = (tenant: Tenant, id: string) =>
  ofCompany(tenant).where('editTasks.id', '=', id).executeTakeFirst();

export const lock = (tenant: Tenant, id: string) =>
  ofCompany(tenant).where('editTasks.id', '=', id).forNoKeyUpdate('editTasks').execute();

export const listForJob = (tenant: Tenant, jobId: string) =>
  ofCompany(tenant)
    .where('jobId', '=', jobId)
    .orderBy('deadline')
    .orderBy('editTasks.id')
    .execute();

type Filter = Omit<TaskFilter, 'day'> & { due?: Period };

function matching(tenant: Tenant, { group, editorId, due }: Filter, now: string) {
  let query = queued(tenant);
  if (editorId) query = query.where('editorId', '=', editorId);
  if (due) {
    const isToday = due.from <= now && now < due.to;
    const withOverdue = sql<boolean>`(${isDueIn(due)} OR ${isOpen} AND deadline < ${due.from})`;
    query = query.where(isToday ? withOverdue : isDueIn(due));
  }
  if (group === 'done') return query.where('editTasks.state', '=', 'done');
  if (group) return query.where(isOpen).where(groupAt(now), '=', group);
  return due ? query : query.where(isOpen);
}

export function page(tenant: Tenant, filter: Filter & Paging, now: string) {
  const rank = filter.due
    ? sql`(NOT ${isOpen})`
    : sql`array_position(${OPEN_TASK_GROUPS}::text[], ${groupAt(now)})`;
  return pageBy(
    matching(tenant, filter, now),
    filter.group === 'done'
      ? { keys: ['completedAt', 'editTasks.id'], direction: 'desc' }
      : { keys: [rank, 'deadline', 'editTasks.id'], direction: 'asc' },
    filter,
  );
}

export const listOpen = (tenant: Tenant, filter: Filter, now: string) =>
  matching(tenant, filter, now).where(isOpen).orderBy('deadline').execute();

/** The open tasks, counted by editor and group. `due` counts those still to come in the span. */
export const tally = (tenant: Tenant, span: Period, now: string) =>
  queued(tenant)
    .clearSelect()
    .select(({ fn }) => [
      'editorId',
      groupAt(now).as('group'),
      fn.countAll<number>().as('open'),
      fn.countAll<number>().filterWhere(isDueIn(span)).filterWhere('deadline', '>', now).as('due'),
    ])
    .where(isOpen)
    .groupBy(['editorId', 'group'])
    .execute();

/** Across all companies. */
export const listUnreportedMisses = (connection: Connection, now: string) =>
  withJobs(connection)
    .select(['editTasks.id', 'editTasks.companyId'])
    .where(sql<boolean>`${isOpen} AND NOT miss_reported`)
    .where('deadline', '<=', now)
    .where('jobs.stage', '<>', 'cancelled')
    .execute();

export const insert = inserterOf('editTasks');

export type TaskChanges = Updateable<DB['editTasks']>;

const changing = ({ db, company }: Tenant, changes: TaskChanges) =>
  db.updateTable('editTasks').set(changes).where('companyId', '=', company.id);

export const update = (tenant: Tenant, id: string, changes: TaskChanges) =>
  changing(tenant, changes).where('id', '=', id).execute();

export const unassignOpen = (tenant: Tenant, editorId: string) =>
  changing(tenant, { editorId: null, state: 'unassigned', committedAt: null })
    .where('editorId', '=', editorId)
    .where(isOpen)
    .returning(['id as taskId', 'jobId'])
    .execute();

export const remove = ({ db, company }: Tenant, id: string) =>
  db.deleteFrom('editTasks').where('companyId', '=', company.id).where('id', '=', id).execute();
