import { EXPORT_KINDS, type Paging } from '@dormer/domain';
import { sql } from 'kysely';
import * as jobModel from './job.model';
import { pageBy, type Tenant } from './query';

export const countRows = ({ db, company }: Tenant) =>
  db
    .selectNoFrom(
      EXPORT_KINDS.map((table) =>
        sql<number>`(SELECT count(*) FROM ${sql.table(table)} WHERE company_id = ${company.id})`.as(
          table,
        ),
      ),
    )
    .executeTakeFirstOrThrow();

/** Every job, with how to reach its client. */
export const pageJobs = (tenant: Tenant, paging: Paging) =>
  pageBy(
    jobModel
      .ofCompany(tenant)
      .innerJoin('clients', 'clients.id', 'jobs.clientId')
      .select(['clients.email', 'clients.phone', 'clients.brokerage']),
    { keys: ['jobs.startAt', 'jobs.id'], direction: 'asc' },
    paging,
  );
