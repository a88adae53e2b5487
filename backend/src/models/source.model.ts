import type { Paging } from '@dormer/domain';
import { sql, type Selectable } from 'kysely';
import { inserterOf } from './inserter';
import { pageBy, type Tenant } from './query';
import type { DB } from './tables';

export type SourceRow = Selectable<DB['sourceFiles']>;

const ofCompany = ({ db, company }: Tenant) =>
  db.selectFrom('sourceFiles').selectAll().where('companyId', '=', company.id);

const ofJob = (tenant: Tenant, jobId: string) => ofCompany(tenant).where('jobId', '=', jobId);

export const find = (tenant: Tenant, id: string) =>
  ofCompany(tenant).where('id', '=', id).executeTakeFirst();

export const listForJob = (tenant: Tenant, jobId: string) =>
  ofJob(tenant, jobId).orderBy('position').execute();

export const page = (tenant: Tenant, jobId: string, paging: Paging) =>
  pageBy(ofJob(tenant, jobId), { keys: ['position'], direction: 'asc' }, paging);

export const totalsOf = (tenant: Tenant, jobId: string) =>
  ofJob(tenant, jobId)
    .clearSelect()
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      sql<number>`coalesce(sum(bytes), 0)`.as('bytes'),
    ])
    .executeTakeFirstOrThrow();

export const insert = inserterOf('sourceFiles');

export const remove = ({ db, company }: Tenant, id: string) =>
  db.deleteFrom('sourceFiles').where('companyId', '=', company.id).where('id', '=', id).execute();
