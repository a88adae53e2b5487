import { sql } from 'kysely';
import type { Period } from '../utils/companyDays';
import type { Tenant } from './query';

const tally = [
  sql<number>`count(*)`.as('count'),
  sql<number>`coalesce(sum(invoices.total), 0)`.as('total'),
] as const;

const invoicesOf = ({ db, company }: Tenant) =>
  db.selectFrom('invoices').where('invoices.companyId', '=', company.id);

const paidIn = (tenant: Tenant, { from, to }: Period) =>
  invoicesOf(tenant).where('paidAt', '>=', from).where('paidAt', '<', to);

export const paidTotal = (tenant: Tenant, period: Period) =>
  paidIn(tenant, period).select(tally).executeTakeFirstOrThrow();

/** `dayStarts` are rising instants. A row's `dayIndex` is the last of them at or before its payments. */
export const paidByDay = (tenant: Tenant, period: Period, dayStarts: string[]) =>
  paidIn(tenant, period)
    .select(sql<number>`width_bucket(paid_at, ${dayStarts}::timestamptz[]) - 1`.as('dayIndex'))
    .select(tally)
    .groupBy('dayIndex')
    .orderBy('dayIndex')
    .execute();

export const unpaidByDueDay = (tenant: Tenant) =>
  invoicesOf(tenant)
    .where('state', '=', 'sent')
    .select(['dueAt', ...tally])
    .groupBy('dueAt')
    .execute();

export const bestLines = (tenant: Tenant, period: Period, limit: number) =>
  paidIn(tenant, period)
    .crossJoin(
      sql<{ label: string }>`jsonb_to_recordset(lines)`.as<'line'>(
        sql`line (label text, qty bigint, unit bigint)`,
      ),
    )
    .select([
      'line.label',
      sql<number>`sum(qty)`.as('count'),
      sql<number>`sum(qty * unit)`.as('total'),
    ])
    .groupBy('line.label')
    .having(sql`sum(qty * unit)`, '>', 0)
    .orderBy('total', 'desc')
    .orderBy('line.label')
    .limit(limit)
    .execute();

export const bestClients = (tenant: Tenant, period: Period, limit: number) =>
  paidIn(tenant, period)
    .innerJoin('clients', 'clients.id', 'invoices.clientId')
    .select(['clients.id', 'clients.name', ...tally])
    .groupBy('clients.id')
    .orderBy('total', 'desc')
    .orderBy('clients.name')
    .limit(limit)
    .execute();

/** From the end of a shoot to its first move to delivered, for the shoots of a period. */
export const turnaround = ({ db, company }: Tenant, { from, to }: Period) =>
  db
    .selectFrom(
      db
        .selectFrom('jobs')
        .innerJoin('stageEvents', 'stageEvents.jobId', 'jobs.id')
        .select(sql`greatest(min(stage_events.at) - jobs.end_at, interval '0')`.as('wait'))
        .where('jobs.companyId', '=', company.id)
        .where('stageEvents.companyId', '=', company.id)
        .where('jobs.stage', '=', 'delivered')
        .where('jobs.historical', '=', false)
        .where('jobs.startAt', '>=', from)
        .where('jobs.startAt', '<', to)
        .where('toStage', '=', 'delivered')
        .groupBy('jobs.id')
        .as('waits'),
    )
    .select([
      sql<number>`count(*)`.as('jobs'),
      sql<number>`count(*) FILTER (WHERE wait <= interval '24 hours')`.as('withinOneDay'),
      sql<number | null>`round(extract(epoch FROM
        percentile_cont(0.5) WITHIN GROUP (ORDER BY wait)) / 60)`.as('medianMinutes'),
    ])
    .executeTakeFirstOrThrow();
