import {
  changeDeadline,
  minutesBetween,
  portalJobStatusOf,
  serviceIdsOf,
  type PortalJob,
} from '@dormer/domain';
import type { CompanyContext } from '../context';
import type { ClientJobRow } from '../models/clientJob.model';
import {
  cancelClientJob,
  findDaysToMoveTo,
  listClientJobs,
  rescheduleClientJob,
  setClientAccessNotes,
} from '../services/portalJob.service';
import { signedLink } from '../utils/signing';
import type { Controller } from './controller';

/** A job for its client. The contract's `portalJob` schema drops what is only the team's. */
export const showPortalJob = (ctx: CompanyContext, row: ClientJobRow): PortalJob => ({
  ...row,
  serviceIds: serviceIdsOf(row),
  durationMin: minutesBetween(row.startAt, row.endAt),
  status: portalJobStatusOf(row),
  changeUntil: changeDeadline(row, ctx.company, ctx.now()),
});

export const list: Controller<'listOwnJobs'> = async (ctx, filter) => {
  const { items, nextCursor } = await listClientJobs(ctx, filter);
  const coverUrl = (id: string) =>
    signedLink(ctx, 'getDeliveredFile', { id, size: '1024', clientId: ctx.client.id });
  return {
    items: items.map((job) => ({
      ...showPortalJob(ctx, job),
      coverUrl: job.coverId && coverUrl(job.coverId),
    })),
    nextCursor,
  };
};

export const days: Controller<'listDaysToMoveTo'> = async (ctx, { id, from }) => ({
  days: await findDaysToMoveTo(ctx, id, from),
});

export const reschedule: Controller<'rescheduleOwnJob'> = async (ctx, { id, startAt }) =>
  showPortalJob(ctx, await rescheduleClientJob(ctx, id, startAt));

export const cancel: Controller<'cancelOwnJob'> = async (ctx, { id }) =>
  showPortalJob(ctx, await cancelClientJob(ctx, id));

export const setAccessNotes: Controller<'setOwnAccessNotes'> = (ctx, { id, accessNotes }) =>
  setClientAccessNotes(ctx, id, accessNotes);
