import { addMinutes, MAX_JOB_MINUTES } from '@dormer/domain';
import { sql } from 'kysely';
import type { Period } from '../utils/companyDays';
import type { Tenant } from './query';

/** The jobs that take up any time between two instants. */
export const listBusy = ({ db, company }: Tenant, { from, to }: Period) =>
  db
    .selectFrom('jobs')
    .select(['id', 'photographerId', 'startAt', 'endAt', 'address', 'lat', 'lng', 'lines'])
    .where('companyId', '=', company.id)
    .where('stage', '<>', 'cancelled')
    // The index is on the start, so that needs both bounds.
    .where('startAt', '>', addMinutes(from, -MAX_JOB_MINUTES))
    .where('startAt', '<', to)
    .where('endAt', '>', from)
    .orderBy('startAt')
    .orderBy('id')
    .execute();

export const listSkipped = ({ db, company }: Tenant) =>
  db
    .selectFrom('skippedServices')
    .select(['memberId', sql<string[]>`json_agg(service_id)`.as('serviceIds')])
    .where('companyId', '=', company.id)
    .groupBy('memberId')
    .execute();

export async function replaceSkipped(
  { db, company }: Tenant,
  memberId: string,
  serviceIds: string[],
) {
  await db
    .deleteFrom('skippedServices')
    .where('companyId', '=', company.id)
    .where('memberId', '=', memberId)
    .execute();
  if (serviceIds.length === 0) return;
  await db
    .insertInto('skippedServices')
    .values(serviceIds.map((serviceId) => ({ companyId: company.id, memberId, serviceId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function takeCalendarSequence({ db, company }: Tenant, jobId: string) {
  const { entriesMailed } = await db
    .updateTable('jobs')
    .set({ entriesMailed: sql`entries_mailed + 1` })
    .where('companyId', '=', company.id)
    .where('id', '=', jobId)
    .returning('entriesMailed')
    .executeTakeFirstOrThrow();
  return entriesMailed - 1;
}
