import {
  minutesBetween,
  runsShoot,
  seesPrices,
  serviceIdsOf,
  type Job,
  type Page,
} from '@dormer/domain';
import type { MemberContext } from '../context';
import type { JobRow } from '../models/job.model';
import { createJob, setPin, updateJob } from '../services/job.service';
import { getPipeline, listJobs } from '../services/pipeline.service';
import { moveJob } from '../services/stage.service';
import type { Controller } from './controller';

/** A job as this member may see it. */
export function showJob({ member, company }: MemberContext, row: JobRow): Job {
  const { accessNotes, quoteTotal, lines, ...job } = row;
  return {
    ...job,
    serviceIds: serviceIdsOf(row),
    durationMin: minutesBetween(job.startAt, job.endAt),
    ...(runsShoot(member, job) && { accessNotes }),
    ...(seesPrices(member, company)
      ? { lines, quoteTotal }
      : { lines: lines.map((line) => ({ ...line, price: undefined })) }),
  };
}

const showPage = <P extends Page<JobRow>>(ctx: MemberContext, { items, ...page }: P) => ({
  ...page,
  items: items.map((job) => showJob(ctx, job)),
});

export const pipeline: Controller<'getPipeline'> = async (ctx, filter) => ({
  columns: (await getPipeline(ctx, filter)).map((column) => showPage(ctx, column)),
});

export const list: Controller<'listJobs'> = async (ctx, filter) =>
  showPage(ctx, await listJobs(ctx, filter));

export const create: Controller<'createJob'> = async (ctx, draft) =>
  showJob(ctx, await createJob(ctx, draft, 'team'));

export const update: Controller<'updateJob'> = async (ctx, changes) =>
  showJob(ctx, await updateJob(ctx, changes));

export const pin: Controller<'setJobPin'> = async (ctx, input) =>
  showJob(ctx, await setPin(ctx, input.id, input.pin));

export const move: Controller<'moveJob'> = async (ctx, input) =>
  showJob(ctx, await moveJob(ctx, input));
