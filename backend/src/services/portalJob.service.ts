import {
  CALENDAR_DAYS,
  changeDeadline,
  found,
  minutesBetween,
  Refusal,
  type Parsed,
} from '@dormer/domain';
import type { ClientContext } from '../context';
import * as clientJobModel from '../models/clientJob.model';
import * as jobModel from '../models/job.model';
import type { JobRow } from '../models/job.model';
import { holdSchedule, updateJob } from './job.service';
import { findOpenDays, photographersFor } from './slot.service';
import { recordMove } from './stage.service';
import { write } from './write';

/** Another client's job is not found. */
export const getClientJob = async (ctx: clientJobModel.ClientTenant, id: string) =>
  found(await clientJobModel.find(ctx, id), 'job');

export const listClientJobs = (ctx: ClientContext, filter: Parsed<'listOwnJobs'>) =>
  clientJobModel.page(ctx, filter, ctx.now());

const asWanted = (job: JobRow) => ({ ...job, durationMin: minutesBetween(job.startAt, job.endAt) });

export const findDaysToMoveTo = async (ctx: ClientContext, id: string, from: string) =>
  findOpenDays(ctx, asWanted(await getClientJob(ctx, id)), from, CALENDAR_DAYS);

async function lockChangeable(tx: ClientContext, id: string) {
  await holdSchedule(tx);
  await jobModel.lock(tx, id);
  const job = await getClientJob(tx, id);
  if (changeDeadline(job, tx.company, tx.now())) return job;
  throw new Refusal(
    'TOO_LATE_TO_CHANGE',
    `This shoot can no longer be changed online. Please contact ${tx.company.name}.`,
  );
}

/** The job keeps its price, and its photographer if they are free. */
export function rescheduleClientJob(ctx: ClientContext, id: string, startAt: string) {
  return write(ctx, async (tx) => {
    const job = await lockChangeable(tx, id);
    if (job.startAt === startAt) return job;

    const free = await photographersFor(tx, asWanted(job), startAt);
    const photographerId = free.find((each) => each === job.photographerId) ?? free[0];
    const moved = await updateJob(tx, { id, updatedAt: job.updatedAt, startAt, photographerId });
    return { ...job, ...moved };
  });
}

export function cancelClientJob(ctx: ClientContext, id: string) {
  return write(ctx, async (tx) => {
    const job = await lockChangeable(tx, id);
    const cancelled = await recordMove(tx, job, 'cancelled', null);
    return { ...job, ...cancelled };
  });
}
