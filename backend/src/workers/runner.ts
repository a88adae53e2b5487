import { EventEmitter } from 'node:events';
import { parseCronItems, run, type Runner, type WorkerEvents } from 'graphile-worker';
import { openPool } from '../config/database';
import { queueLogger } from '../config/logger';
import type { Context } from '../context';
import { tendQueue } from '../services/operations.service';
import { taskListOf, type Worker } from './worker';

const TEND_MS = 5000;

export async function startWorkers(ctx: Context, workers: Worker[]) {
  const { DATABASE_URL: connectionString, WORKER_CONCURRENCY: concurrency } = ctx.settings;
  const pgPool = openPool({ connectionString, max: concurrency + 1 }, ctx.log);
  const inHand = new Set<string>();
  let runner: Runner | undefined;
  let isStopping = false;

  async function launch() {
    const events: WorkerEvents = new EventEmitter();
    events.on('job:start', ({ job }) => inHand.add(job.id));
    events.on('job:complete', ({ job }) => inHand.delete(job.id));
    events.on('stop', () => (runner = undefined));
    runner = await run({
      pgPool,
      events,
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
      // Unbatched, either of these writes would end the process by failing.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
  }

  async function tend() {
    try {
      await tendQueue(ctx, [...inHand]);
      // The runner can stop itself when the database is away, however briefly.
      if (!runner && !isStopping) await launch();
    } catch (error) {
      ctx.log.warn('Could not tend the queue', { cause: String(error) });
    }
  }

  await launch();
  let tended = Promise.resolve();
  const tending = setInterval(() => (tended = tended.then(tend)), TEND_MS);

  return {
    async stop() {
      isStopping = true;
      await tended;
      await runner?.stop();
      clearInterval(tending);
      await pgPool.end();
    },
  };
}
