import type { Insertable } from 'kysely';
import type { Tenant } from './query';
import type { DB } from './tables';

export const listForJob = ({ db, company }: Tenant, jobId: string) =>
  db
    .selectFrom('stageEvents')
    .leftJoin('members', 'members.id', 'stageEvents.byMemberId')
    .select([
      'stageEvents.id',
      'jobId',
      'fromStage as from',
      'toStage as to',
      'byMemberId',
      'members.name as byName',
      'at',
    ])
    .where('stageEvents.companyId', '=', company.id)
    .where('jobId', '=', jobId)
    .orderBy('stageEvents.position')
    .execute();

export const insert = (
  { db, company }: Tenant,
  values: Omit<Insertable<DB['stageEvents']>, 'companyId'>,
) =>
  db
    .insertInto('stageEvents')
    .values({ ...values, companyId: company.id })
    .execute();
