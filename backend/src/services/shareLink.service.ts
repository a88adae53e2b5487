import { randomBytes } from 'node:crypto';
import { found } from '@dormer/domain';
import type { CompanyContext } from '../context';
import type { JobRow } from '../models/job.model';
import * as shareLinkModel from '../models/shareLink.model';
import { announce, write } from './write';

const TOKEN_BYTES = 16;

type SharedJob = Pick<JobRow, 'id'>;

export const listShareLinks = (ctx: CompanyContext, job: SharedJob) =>
  shareLinkModel.listForJob(ctx, job.id);

export function createShareLink(ctx: CompanyContext, { id: jobId }: SharedJob, branded: boolean) {
  return write(ctx, async (tx) => {
    // In hex, because messaging apps drop a dash or an underscore from the end of a link.
    const token = randomBytes(TOKEN_BYTES).toString('hex');
    await announce(tx, 'gallery.updated', { jobId });
    return shareLinkModel.insertOnce(tx, { jobId, branded, token });
  });
}

export function revokeShareLink(ctx: CompanyContext, { id: jobId }: SharedJob, linkId: string) {
  return write(ctx, async (tx) => {
    found(await shareLinkModel.remove(tx, jobId, linkId), 'link');
    await announce(tx, 'gallery.updated', { jobId });
  });
}
