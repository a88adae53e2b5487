import { extname } from 'node:path';
import { found, mentionsAny, Refusal, type Parsed } from '@dormer/domain';
import type { CompanyContext, Context } from '../context';
import type { FinalRow } from '../models/final.model';
import type { JobRow } from '../models/job.model';
import * as shareLinkModel from '../models/shareLink.model';
import { asCompany } from './caller.service';
import { getClient } from './client.service';
import { deliverFile, getDelivery } from './delivery.service';
import { getFinal } from './final.service';
import { getJob } from './job.service';

interface Share {
  ctx: CompanyContext;
  job: JobRow;
  branded: boolean;
}

function stillShared<T>(shared: T | undefined) {
  if (shared) return shared;
  throw new Refusal('NOT_FOUND', 'This gallery is not available. Ask its sender for a new link.');
}

async function findShare(base: Context, token: string): Promise<Share | undefined> {
  const link = await shareLinkModel.findByToken(base, token);
  if (!link) return undefined;
  const ctx = await asCompany(base, link.companyId);
  return { ctx, job: await getJob(ctx, link.jobId), branded: link.branded };
}

/** File names and documents often carry a brand, so an unbranded link shows neither. */
const asShared = ({ branded }: Share, files: FinalRow[]) =>
  branded
    ? files
    : files
        .filter(({ kind }) => kind !== 'document')
        .map((file) => ({ ...file, name: file.kind + extname(file.name) }));

/** Nothing once the link is revoked, or while none of its files is published. */
export async function findSharedGallery(base: Context, token: string) {
  const share = await findShare(base, token);
  if (!share) return undefined;
  const { ctx, job, branded } = share;
  const [delivery, agent] = await Promise.all([
    getDelivery(ctx, job),
    getClient(ctx, job.clientId),
  ]);
  const files = asShared(share, delivery.files);
  if (files.length === 0) return undefined;

  const brands = [ctx.company.name, ctx.company.portalSlug, agent.name, agent.brokerage];
  const tourLinks = delivery.tourLinks.filter(
    ({ label, url }) => branded || !mentionsAny(`${label} ${url}`, brands),
  );
  return { ctx, branded, agent, delivery: { ...delivery, files, tourLinks } };
}

export const getSharedGallery = async (base: Context, token: string) =>
  stillShared(await findSharedGallery(base, token));

export async function deliverSharedFile(base: Context, request: Parsed<'getSharedFile'>) {
  const share = stillShared(await findShare(base, request.token));
  const [file] = asShared(share, [await getFinal(share.ctx, request.id)]);
  return deliverFile(share.ctx, share.job, found(file, 'file'), request);
}
