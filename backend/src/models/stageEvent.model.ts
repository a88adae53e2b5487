import { inserterOf } from './inserter';
import type { Tenant } from './query';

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

export const insert = inserterOf('stageEvents');
