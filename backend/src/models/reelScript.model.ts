import type { ReelScript } from '@dormer/domain';
import { json, type Tenant } from './query';

export type ReelScriptRow = Omit<ReelScript, 'flags'>;
type Content = Pick<ReelScript, 'answers' | 'hook' | 'shots'>;

const ofCompany = ({ db, company }: Tenant) =>
  db.selectFrom('reelScripts').selectAll().where('companyId', '=', company.id);

export const find = (tenant: Tenant, id: string) =>
  ofCompany(tenant).where('id', '=', id).executeTakeFirst();

export const listForJob = (tenant: Tenant, jobId: string) =>
  ofCompany(tenant).where('jobId', '=', jobId).orderBy('position').execute();

export const insert = ({ db, company }: Tenant, values: Omit<ReelScriptRow, 'id'>) =>
  db
    .insertInto('reelScripts')
    .values({ ...values, shots: json(values.shots), companyId: company.id })
    .returningAll()
    .executeTakeFirstOrThrow();

export const update = ({ db, company }: Tenant, id: string, content: Content) =>
  db
    .updateTable('reelScripts')
    .set({ ...content, shots: json(content.shots) })
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export const remove = ({ db, company }: Tenant, id: string) =>
  db.deleteFrom('reelScripts').where('companyId', '=', company.id).where('id', '=', id).execute();
