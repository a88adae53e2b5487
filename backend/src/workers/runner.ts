import { parseCronItems, run } from 'graphile-worker';
import { openPool } from '../config/database';
import { queueLogger } from '../config/logger';
import type { Context } from '../context';
import { tendQueue } from '../services/operations.service';
import { taskListOf, type Worker } from './worker';

const TEND_MS = 5000;

export async function startWorkers(ctx: Context, workers: Worker[]) {
  const { DATABASE_URL: connectionString, WORKER_CONCURRENCY: concurrency } = ctx.settings;
  const pgPool = openPool({ connectionString, max: concurrency + 1 }, ctx.log);
  const runner = await run({
    pgPool,
    concurrency,
    noHandleSignals: true,
    logger: queueLogger(ctx.log),
    taskList: taskListOf(ctx, workers),
    parsedCronItems: parseCronItems(
      workers.flatMap(({ name, cron }) =>
        // The key lets the next run replace one that failed.
        cron ? { task: name, match: cron, options: { jobKey: name, backfillPeriod: 0 } } : [],
      ),
    ),
    // Only when batched are these two writes retried over a dropped connection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });

  const inHand = new Set<string>();
  runner.events.on('job:start', ({ job }) => inHand.add(job.id));
  runner.events.on('job:complete', ({ job }) => inHand.delete(job.id));
  const tending = setInterval(() => {
    tendQueue(ctx, [...inHand]).catch((error: Error) =>
      ctx.log.warn('Could not tend the queue', { cause: error.message }),
    );
  }, TEND_MS);

  let isRunning = true;
  return {
    /** Resolves if the queue gives up by itself, as it does after a very long outage. */
    ended: runner.promise.finally(() => (isRunning = false)),
    async stop() {
      if (isRunning) await runner.stop();
      clearInterval(tending);
      await pgPool.end();
    },
  };
}
