import type { Selectable } from 'kysely';
import type { Connection, Tenant } from './query';
import type { DB } from './tables';

export type ShareLinkRow = Selectable<DB['shareLinks']>;

export const listForJob = ({ db, company }: Tenant, jobId: string) =>
  db
    .selectFrom('shareLinks')
    .selectAll()
    .where('companyId', '=', company.id)
    .where('jobId', '=', jobId)
    .orderBy('branded', 'desc')
    .execute();

export const findByToken = ({ db }: Connection, token: string) =>
  db.selectFrom('shareLinks').selectAll().where('token', '=', token).executeTakeFirst();

/** Gives the link that is already there, if the job has one of this form. */
export const insertOnce = (
  { db, company }: Tenant,
  values: Pick<ShareLinkRow, 'jobId' | 'branded' | 'token'>,
) =>
  db
    .insertInto('shareLinks')
    .values({ ...values, companyId: company.id })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'jobId', 'branded']).doUpdateSet({ branded: values.branded }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

const deleting = ({ db, company }: Tenant, jobId: string) =>
  db.deleteFrom('shareLinks').where('companyId', '=', company.id).where('jobId', '=', jobId);

export const remove = (tenant: Tenant, jobId: string, id: string) =>
  deleting(tenant, jobId).where('id', '=', id).returning('id').executeTakeFirst();

export const removeAll = (tenant: Tenant, jobId: string) => deleting(tenant, jobId).execute();
