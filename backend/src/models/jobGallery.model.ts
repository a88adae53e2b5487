import type { Updateable } from 'kysely';
import { json, type Tenant } from './query';
import type { DB } from './tables';

export const find = ({ db, company }: Tenant, jobId: string) =>
  db
    .selectFrom('jobGalleries')
    .selectAll()
    .where('companyId', '=', company.id)
    .where('jobId', '=', jobId)
    .executeTakeFirst();

export const save = (
  { db, company }: Tenant,
  jobId: string,
  { tourLinks, ...changes }: Updateable<DB['jobGalleries']>,
) =>
  db
    .insertInto('jobGalleries')
    .values({ ...changes, tourLinks: json(tourLinks ?? []), jobId, companyId: company.id })
    .onConflict((conflict) =>
      conflict
        .columns(['companyId', 'jobId'])
        .doUpdateSet({ ...changes, tourLinks: tourLinks && json(tourLinks), jobId }),
    )
    .execute();
