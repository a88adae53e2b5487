import {
  CALENDAR_DAYS,
  changeDeadline,
  found,
  jobDraft,
  minutesBetween,
  Refusal,
  takesAccessNotes,
  withClientsNotes,
  withContact,
  type Parsed,
} from '@dormer/domain';
import type { ClientContext } from '../context';
import * as clientJobModel from '../models/clientJob.model';
import * as jobModel from '../models/job.model';
import type { JobRow } from '../models/job.model';
import { holdSchedule, saveJob, updateJob } from './job.service';
import { notify } from './notify.service';
import { findOpenDays, photographersFor } from './slot.service';
import { recordMove } from './stage.service';
import { write } from './write';

/** Another client's job is not found. */
export const getClientJob = async (ctx: clientJobModel.ClientTenant, id: string) =>
  found(await clientJobModel.find(ctx, id), 'job');

/** The same, and the job stays this client's until the transaction ends. */
export async function lockClientJob(tx: clientJobModel.ClientTenant, id: string) {
  await jobModel.lock(tx, id);
  return getClientJob(tx, id);
}

export const listClientJobs = (ctx: ClientContext, filter: Parsed<'listOwnJobs'>) =>
  clientJobModel.page(ctx, filter, ctx.now());

const asWanted = (job: JobRow) => ({ ...job, durationMin: minutesBetween(job.startAt, job.endAt) });

export const findDaysToMoveTo = async (ctx: ClientContext, id: string, from: string) =>
  findOpenDays(ctx, asWanted(await getClientJob(ctx, id)), from, CALENDAR_DAYS);

const tooLate = ({ company }: ClientContext) =>
  new Refusal(
    'TOO_LATE_TO_CHANGE',
    withContact('This shoot can no longer be changed online.', company),
  );

async function lockChangeable(tx: ClientContext, id: string) {
  await holdSchedule(tx);
  const job = await lockClientJob(tx, id);
  if (changeDeadline(job, tx.company, tx.now())) return job;
  throw tooLate(tx);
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

export function setClientAccessNotes(ctx: ClientContext, id: string, notes: string | null) {
  return write(ctx, async (tx) => {
    const job = await lockClientJob(tx, id);
    if (!takesAccessNotes(job)) throw tooLate(tx);
    const before = await clientJobModel.findAccessNotes(tx, id);
    if (notes === before) return;

    const accessNotes = withClientsNotes(job.accessNotes, before, notes);
    if (!jobDraft.shape.accessNotes.safeParse(accessNotes).success) {
      throw Refusal.ofField('NOTES_FULL', 'accessNotes', 'Please make these notes shorter.');
    }
    await clientJobModel.saveAccessNotes(tx, id, notes);
    await saveJob(tx, job, { accessNotes });
    await notify(tx, job.photographerId ? [job.photographerId] : 'owners', {
      kind: 'shoot',
      title: `${job.clientName} ${notes ? 'changed' : 'withdrew'} their access notes`,
      body: job.address,
      path: `/jobs/${id}`,
      urgent: true,
    });
  });
}
