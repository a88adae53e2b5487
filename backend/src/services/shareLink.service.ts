import { randomBytes } from 'node:crypto';
import { found } from '@dormer/domain';
import type { ClientContext, MemberContext, VisitorContext } from '../context';
import * as shareLinkModel from '../models/shareLink.model';
import { getJob, lockJob } from './job.service';
import { lockClientJob } from './portalJob.service';
import { announce, write } from './write';

const TOKEN_BYTES = 16;

/** An owner shares any of the company's jobs, and a client their own. */
const lockSharedJob = ({ client, ...tx }: VisitorContext, id: string) =>
  client ? lockClientJob({ ...tx, client }, id) : lockJob(tx, id);

export const listShareLinks = async (ctx: MemberContext, jobId: string) =>
  shareLinkModel.listForJob(ctx, (await getJob(ctx, jobId)).id);

export function createShareLink(
  ctx: MemberContext | ClientContext,
  jobId: string,
  branded: boolean,
) {
  return write(ctx, async (tx) => {
    await lockSharedJob(tx, jobId);
    // In hex, because messaging apps drop a dash or an underscore from the end of a link.
    const token = randomBytes(TOKEN_BYTES).toString('hex');
    await announce(tx, 'gallery.updated', { jobId });
    return shareLinkModel.insertOnce(tx, { jobId, branded, token });
  });
}

export function revokeShareLink(ctx: MemberContext | ClientContext, jobId: string, linkId: string) {
  return write(ctx, async (tx) => {
    await lockSharedJob(tx, jobId);
    found(await shareLinkModel.remove(tx, jobId, linkId), 'link');
    await announce(tx, 'gallery.updated', { jobId });
  });
}
