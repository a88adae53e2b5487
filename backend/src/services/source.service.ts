import { found, MAX_SOURCES, plural, Refusal, type Parsed } from '@dormer/domain';
import type { CompanyContext, MemberContext } from '../context';
import * as sourceModel from '../models/source.model';
import { archiveReply } from './archive.service';
import { changeFiles } from './final.service';
import { getJob, getOwnShoot } from './job.service';
import { discardFile, storedContent } from './storedFile.service';
import { claimUpload } from './upload.service';

export const getSource = async (ctx: CompanyContext, id: string) =>
  found(await sourceModel.find(ctx, id), 'file');

export const listSources = async (ctx: CompanyContext, { id, ...paging }: Parsed<'listSources'>) =>
  sourceModel.page(ctx, (await getJob(ctx, id)).id, paging);

export const sourceTotals = async (ctx: CompanyContext, jobId: string) =>
  sourceModel.totalsOf(ctx, (await getJob(ctx, jobId)).id);

export function addSource(ctx: MemberContext, { id: jobId, fileKey }: Parsed<'addSource'>) {
  return changeFiles(ctx, jobId, async (tx) => {
    await getOwnShoot(tx, jobId);
    if ((await sourceModel.totalsOf(tx, jobId)).count >= MAX_SOURCES) {
      throw new Refusal(
        'TOO_MANY_FILES',
        `A job can have at most ${plural(MAX_SOURCES, 'source file')}. Put the rest in a ZIP.`,
      );
    }
    const { name, bytes } = await claimUpload(tx, fileKey);
    return sourceModel.insert(tx, { jobId, fileKey, name, bytes, createdAt: tx.now() });
  });
}

export async function removeSource(ctx: MemberContext, id: string) {
  const { jobId, fileKey } = await getSource(ctx, id);
  await changeFiles(ctx, jobId, async (tx) => {
    await getOwnShoot(tx, jobId);
    await sourceModel.remove(tx, id);
    await discardFile(tx, fileKey);
  });
}

export async function sourcesArchive(ctx: CompanyContext, jobId: string) {
  const { address } = await getJob(ctx, jobId);
  const sources = await sourceModel.listForJob(ctx, jobId);
  return archiveReply(
    ctx,
    `${address} (sources)`,
    sources.map(({ name, fileKey, bytes }) => ({ name, ...storedContent(ctx, fileKey, bytes) })),
  );
}
