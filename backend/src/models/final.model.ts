import { sql, type Selectable, type Updateable } from 'kysely';
import { inserterOf } from './inserter';
import type { Tenant } from './query';
import type { DB } from './tables';

export type FinalRow = Selectable<DB['mediaFiles']>;
export type FinalChanges = Updateable<DB['mediaFiles']>;

const ofCompany = ({ db, company }: Tenant) =>
  db.selectFrom('mediaFiles').where('companyId', '=', company.id);

const changing = ({ db, company }: Tenant, ids: string[]) =>
  db
    .updateTable('mediaFiles')
    .where('companyId', '=', company.id)
    .where('id', '=', sql<string>`ANY(${ids})`);

export const find = (tenant: Tenant, id: string) =>
  ofCompany(tenant).selectAll().where('id', '=', id).executeTakeFirst();

export const listForJob = (tenant: Tenant, jobId: string) =>
  ofCompany(tenant).selectAll().where('jobId', '=', jobId).orderBy('position').execute();

export const extentOf = (tenant: Tenant, jobId: string) =>
  ofCompany(tenant)
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      sql<number>`coalesce(max(position), 0)`.as('lastPosition'),
    ])
    .where('jobId', '=', jobId)
    .executeTakeFirstOrThrow();

/** The job's edit tasks, open ones first. None can be removed until the transaction ends. */
export const listTasks = ({ db, company }: Tenant, jobId: string) =>
  db
    .selectFrom('editTasks')
    .select(['id', 'editorId', 'state'])
    .where('companyId', '=', company.id)
    .where('jobId', '=', jobId)
    .orderBy(sql`state = 'done'`)
    .orderBy('deadline')
    .forKeyShare()
    .execute();

export const insert = inserterOf('mediaFiles');

export const update = (tenant: Tenant, ids: string[], changes: FinalChanges) =>
  changing(tenant, ids).set(changes).returning('id').execute();

export const reorder = (tenant: Tenant, ids: string[]) =>
  changing(tenant, ids)
    .set({ position: sql`array_position(${ids}::uuid[], id)` })
    .execute();

export const remove = ({ db, company }: Tenant, ids: string[]) =>
  db.deleteFrom('mediaFiles').where('companyId', '=', company.id).where('id', 'in', ids).execute();

/** Gives nothing back once the photo is sized, has failed or is deleted. */
export const openTry = (tenant: Tenant, id: string) =>
  changing(tenant, [id])
    .set({ openTries: sql`open_tries + 1` })
    .where('status', '=', 'processing')
    .returningAll()
    .executeTakeFirst();
