import { sql } from 'kysely';
import { ofCompany } from './job.model';
import type { Tenant } from './query';

/** The live shoots that start in a span of instants. `to` is the first that is left out. */
function starting(tenant: Tenant, from: string, to: string, photographerId?: string) {
  const query = ofCompany(tenant)
    .where('jobs.startAt', '>=', from)
    .where('jobs.startAt', '<', to)
    .where('jobs.stage', '<>', 'cancelled')
    .where('jobs.historical', '=', false);
  return photographerId ? query.where('jobs.photographerId', '=', photographerId) : query;
}

export const listShoots = (...span: Parameters<typeof starting>) =>
  starting(...span)
    .orderBy('jobs.startAt')
    .orderBy('jobs.id')
    .execute();

/** Counts shoots by day, given the instant at which each day starts. The first day is 1. */
export const countByDay = (dayStarts: string[], ...span: Parameters<typeof starting>) =>
  starting(...span)
    .clearSelect()
    .select(({ fn }) => [
      sql<number>`width_bucket(start_at, ${dayStarts}::timestamptz[])`.as('dayNumber'),
      fn.countAll<number>().as('shoots'),
    ])
    .groupBy('dayNumber')
    .orderBy('dayNumber')
    .execute();
