import { parseCronItems, run, type Task } from 'graphile-worker';
import { openPool } from '../config/database';
import { queueLogger } from '../config/logger';
import type { Context } from '../context';
import type { Work } from '../services/write';

export interface Worker {
  name: string;
  cron?: string;
  run(ctx: Context, payload: never): Promise<unknown>;
}

/** Work that throws is tried again later, so it must be safe to repeat. */
export const onWork = <Payload>(
  { name }: Work<Payload>,
  run: (ctx: Context, payload: Payload) => Promise<unknown>,
): Worker => ({ name, run });

/** Runs on one process, whatever their number, at the times of a crontab pattern in UTC. */
export const onSchedule = (
  name: string,
  cron: string,
  run: (ctx: Context) => Promise<unknown>,
): Worker => ({ name, cron, run });

export const taskListOf = (ctx: Context, workers: Worker[]) =>
  Object.fromEntries<Task>(
    workers.map((worker) => [
      worker.name,
      async (payload) => void (await worker.run(ctx, payload as never)),
    ]),
  );

export async function startWorkers(ctx: Context, workers: Worker[]) {
  const pgPool = openPool(
    { connectionString: ctx.settings.DATABASE_URL, max: ctx.settings.WORKER_CONCURRENCY + 1 },
    ctx.log,
  );
  const runner = await run({
    pgPool,
    concurrency: ctx.settings.WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: queueLogger(ctx.log),
    taskList: taskListOf(ctx, workers),
    parsedCronItems: parseCronItems(
      workers.flatMap(({ name, cron }) =>
        cron ? { task: name, match: cron, options: { maxAttempts: 1, backfillPeriod: 0 } } : [],
      ),
    ),
  });
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
