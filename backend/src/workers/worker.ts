import { problemOf } from '@dormer/domain';
import type { Task } from 'graphile-worker';
import { reportCrash } from '../config/crashReports';
import type { CompanyContext, Context } from '../context';
import { asCompany } from '../services/caller.service';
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

export const onCompanyWork = <Payload extends { companyId: string }>(
  work: Work<Payload>,
  run: (ctx: CompanyContext, payload: Payload) => Promise<unknown>,
) => onWork(work, async (ctx, payload) => run(await asCompany(ctx, payload.companyId), payload));

/** Runs on one process, whatever their number, at the times of a crontab pattern in UTC. */
export const onSchedule = (
  name: string,
  cron: string,
  run: (ctx: Context) => Promise<unknown>,
): Worker => ({ name, cron, run });

const taskOf =
  (ctx: Context, worker: Worker): Task =>
  async (payload, { job }) => {
    try {
      await worker.run(ctx, payload as never);
    } catch (error) {
      // What the work was about has been deleted since.
      if (problemOf(error).code === 'NOT_FOUND') return;
      if (job.attempts === 1) reportCrash(error);
      throw error;
    }
  };

export const taskListOf = (ctx: Context, workers: Worker[]) =>
  Object.fromEntries(workers.map((worker) => [worker.name, taskOf(ctx, worker)]));
