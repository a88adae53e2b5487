import { sql } from 'kysely';
import type { Period } from '../utils/companyDays';
import { ofCompany } from './job.model';
import type { Tenant } from './query';

type Span = Period & { photographerId?: string };

function startingIn(tenant: Tenant, { from, to, photographerId }: Span) {
  const query = ofCompany(tenant)
    .where('jobs.startAt', '>=', from)
    .where('jobs.startAt', '<', to)
    .where('jobs.stage', '<>', 'cancelled')
    .where('jobs.historical', '=', false);
  return photographerId ? query.where('jobs.photographerId', '=', photographerId) : query;
}

export const listShoots = (tenant: Tenant, span: Span) =>
  startingIn(tenant, span).orderBy('jobs.startAt').orderBy('jobs.id').execute();

/** Counts shoots by day, given the instant at which each day starts. The first day is 1. */
export const countByDay = (tenant: Tenant, span: Span, dayStarts: string[]) =>
  startingIn(tenant, span)
    .clearSelect()
    .select(({ fn }) => [
      sql<number>`width_bucket(start_at, ${dayStarts}::timestamptz[])`.as('dayNumber'),
      fn.countAll<number>().as('shoots'),
    ])
    .groupBy('dayNumber')
    .orderBy('dayNumber')
    .execute();
