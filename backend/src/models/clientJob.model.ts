import type { Paging } from '@dormer/domain';
import { sql, type InferResult } from 'kysely';
import { ofCompany } from './job.model';
import { pageBy, type Tenant } from './query';

export type ClientTenant = Tenant & { client: { id: string } };

const ofClient = (tenant: ClientTenant) =>
  ofCompany(tenant)
    .select(
      sql<boolean>`EXISTS (SELECT FROM media_files
        WHERE company_id = jobs.company_id AND job_id = jobs.id AND published)`.as(
        'hasPublishedFiles',
      ),
    )
    .where('jobs.clientId', '=', tenant.client.id);

export type ClientJobRow = InferResult<ReturnType<typeof ofClient>>[number];

export const find = (tenant: ClientTenant, id: string) =>
  ofClient(tenant).where('jobs.id', '=', id).executeTakeFirst();

/** `coverAmong` the published files. */
const coverId = sql<string | null>`(
  SELECT id FROM media_files LEFT JOIN job_galleries USING (company_id, job_id)
  WHERE company_id = jobs.company_id AND job_id = jobs.id AND published AND kind = 'photo'
  ORDER BY id IS DISTINCT FROM cover_id, position LIMIT 1)`;

/** Upcoming jobs come soonest first, and any other list latest first. */
export function page(
  tenant: ClientTenant,
  { when, ...paging }: Paging & { when?: 'upcoming' | 'past' },
  now: string,
) {
  const isUpcoming = sql`(jobs.stage = 'pending' AND jobs.end_at > ${now})`;
  const query = ofClient(tenant).select(coverId.as('coverId'));
  return pageBy(
    when ? query.where(isUpcoming, '=', when === 'upcoming') : query,
    { keys: ['jobs.startAt', 'jobs.id'], direction: when === 'upcoming' ? 'asc' : 'desc' },
    paging,
  );
}

export async function findAccessNotes({ db, company, client }: ClientTenant, jobId: string) {
  const row = await db
    .selectFrom('clientAccessNotes')
    .select('notes')
    .where(({ and }) => and({ companyId: company.id, jobId, clientId: client.id }))
    .executeTakeFirst();
  return row?.notes ?? null;
}

export const saveAccessNotes = (
  { db, company, client }: ClientTenant,
  jobId: string,
  notes: string | null,
) =>
  db
    .insertInto('clientAccessNotes')
    .values({ companyId: company.id, jobId, clientId: client.id, notes })
    .onConflict((row) => row.columns(['companyId', 'jobId', 'clientId']).doUpdateSet({ notes }))
    .execute();
