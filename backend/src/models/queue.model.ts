import { sql } from 'kysely';
import type { Connection } from './query';

// The queue runs on the database's clock, which all processes share.

const ABANDONED_AFTER = sql`interval '20 seconds'`;
const QUICK_RETRIES = 120;
const MAX_CRASHES = 5;

/** Every half minute for an hour, then every ten minutes for three days. */
export const MAX_ATTEMPTS = QUICK_RETRIES + 432;

export const markInHand = ({ db }: Connection, ids: string[]) =>
  sql`INSERT INTO work_in_hand SELECT unnest(${ids}::bigint[]), now()
    ON CONFLICT (work_id) DO UPDATE SET seen_at = now()`.execute(db);

/** The queue by itself would keep a killed worker's work locked for four hours. */
export async function freeAbandoned({ db }: Connection) {
  await sql`DELETE FROM work_in_hand WHERE seen_at < now() - ${ABANDONED_AFTER}`.execute(db);
  const { rows } = await sql<{ id: number; lockedBy: string; keepsCrashing: boolean }>`
    SELECT id, locked_by, attempts >= ${MAX_CRASHES} AND last_error IS NULL AS keeps_crashing
    FROM graphile_worker.jobs
    WHERE locked_at < now() - ${ABANDONED_AFTER} AND id NOT IN (SELECT work_id FROM work_in_hand)
  `.execute(db);
  if (rows.length === 0) return;

  const pools = rows.map(({ lockedBy }) => lockedBy);
  const poisonous = rows.filter(({ keepsCrashing }) => keepsCrashing).map(({ id }) => id);
  await db.transaction().execute(async (tx) => {
    await sql`SELECT graphile_worker.force_unlock_workers(${pools})`.execute(tx);
    await sql`SELECT graphile_worker.permanently_fail_jobs(${poisonous}, 'Kept crashing')`.execute(
      tx,
    );
  });
}

/** The queue's own back-off grows to hours, which would outlast the outage that caused it. */
export const hastenRetries = ({ db }: Connection) =>
  sql`SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
    FROM graphile_worker.jobs
    WHERE last_error IS NOT NULL AND run_at > now() AND attempts < max_attempts
      AND run_at - exp(least(attempts, 10)) * interval '1 second' < now()
        - CASE WHEN attempts < ${QUICK_RETRIES} THEN interval '25 seconds' ELSE '10 minutes' END
  `.execute(db);

/** Work that has run out of tries holds whole mails, so it is not kept for good. */
export const removeGivenUp = ({ db }: Connection) =>
  sql`SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs
    WHERE attempts >= max_attempts AND run_at < now() - interval '7 days'`.execute(db);

export async function measure({ db }: Connection) {
  const { rows } = await sql<{ waiting: number; failing: number; longestWaitSeconds: number }>`
    SELECT count(*) FILTER (WHERE attempts = 0 AND run_at <= now()) AS waiting,
      count(*) FILTER (WHERE last_error IS NOT NULL) AS failing,
      greatest(extract(epoch FROM now() - min(run_at) FILTER (WHERE attempts = 0)), 0)
        AS longest_wait_seconds
    FROM graphile_worker.jobs`.execute(db);
  return rows[0];
}

export const ping = ({ db }: Connection) => sql`SELECT 1`.execute(db);
