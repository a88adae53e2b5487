import { sql } from 'kysely';
import type { Connection } from './query';
import { MAX_ATTEMPTS } from './queue.model';

export const EVENT_CHANNEL = 'company_events';

export const notify = ({ db }: Connection, payload: object) =>
  sql`SELECT pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(payload)})`.execute(db);

export interface WorkOptions {
  /** Work that is still waiting under the same key is replaced. */
  key?: string;
  /** Lower runs first. The default is 0. */
  priority?: number;
  delaySeconds?: number;
}

export const addWork = ({ db }: Connection, name: string, payload: unknown, options: WorkOptions) =>
  sql`SELECT graphile_worker.add_job(
    ${name},
    ${JSON.stringify(payload)}::json,
    job_key := ${options.key ?? null},
    max_attempts := ${MAX_ATTEMPTS},
    priority := ${options.priority ?? 0},
    run_at := now() + make_interval(secs => ${options.delaySeconds ?? 0})
  )`.execute(db);
