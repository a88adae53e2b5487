import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import {
  found,
  Refusal,
  type ArchiveChoice,
  type DeliveredFileRequest,
  type DownloadChoice,
  type Parsed,
} from '@dormer/domain';
import type { ClientContext, CompanyContext } from '../context';
import type { FinalRow } from '../models/final.model';
import type { JobRow } from '../models/job.model';
import { digest } from '../utils/signing';
import { getFinal } from './final.service';
import { finalReply, finalsArchive } from './finalContent.service';
import { holdOf } from './hold.service';
import { getGallery } from './jobGallery.service';
import { getClientJob } from './portalJob.service';

// Publishing and the hold are read again for every file, so they govern addresses given out earlier.

type DeliveredJob = Pick<JobRow, 'id' | 'address' | 'holdDownloads'>;
export type Delivery = Awaited<ReturnType<typeof getDelivery>>;

// Visitors with a share link read this too, and the client's invoice is no business of theirs.
const downloadsHeld = () => new Refusal('DOWNLOADS_HELD', 'Downloads are not open yet.');

/** What the world outside the company may see of a job. */
export async function getDelivery(ctx: CompanyContext, job: DeliveredJob) {
  const [{ files, cover, tourLinks }, hold] = await Promise.all([
    getGallery(ctx, job.id, { publishedOnly: true }),
    holdOf(ctx, job),
  ]);
  // A tour cannot be watermarked, so it is held with the downloads.
  const showsTours = files.length > 0 && !hold;
  return { address: job.address, files, cover, hold, tourLinks: showsTours ? tourLinks : [] };
}

export function checkPublished(job: DeliveredJob, file: FinalRow) {
  found(file.published && file.jobId === job.id ? file : undefined, 'file');
}

export async function deliverFile(
  ctx: CompanyContext,
  job: DeliveredJob,
  file: FinalRow,
  { size, download }: DeliveredFileRequest,
) {
  checkPublished(job, file);
  if (!(await holdOf(ctx, job))) return finalReply(ctx, file, size, { download });
  if (download || file.kind !== 'photo') throw downloadsHeld();

  const clean = finalReply(ctx, file, size === 'thumbnail' ? size : '1024');
  return {
    contentType: clean.contentType,
    version: `${clean.version}-watermarked`,
    open: async () => Readable.from(await ctx.darkroom.watermark(await buffer(await clean.open()))),
  };
}

const orderOf = (ctx: CompanyContext, files: FinalRow[]) =>
  digest(ctx, 'gallery order', files.map(({ id }) => id).join());

const galleryChanged = () =>
  new Refusal('NOT_FOUND', 'The gallery has changed. Reload it and choose again.');

export function checkChoice(
  ctx: CompanyContext,
  { files, hold }: Delivery,
  { size, fileIds = files.map(({ id }) => id) }: DownloadChoice,
): ArchiveChoice {
  if (hold) throw downloadsHeld();
  const wanted = new Set(fileIds);
  const picks = files.map(({ id }) => Number(wanted.has(id)));
  if (wanted.size === 0 || picks.filter(Boolean).length < wanted.size) throw galleryChanged();
  return { size, picks: picks.join(''), order: orderOf(ctx, files) };
}

export function deliverArchive(
  ctx: CompanyContext,
  { address, files, hold }: Delivery,
  { size, picks, order }: ArchiveChoice,
) {
  if (hold) throw downloadsHeld();
  if (order !== orderOf(ctx, files)) throw galleryChanged();
  const picked = files.filter((_, index) => picks[index] === '1');
  return finalsArchive(ctx, address, picked, size);
}

/** A signed address serves its client for only as long as the job is theirs. */
const getSignedJob = (ctx: CompanyContext, clientId: string, jobId: string) =>
  getClientJob({ ...ctx, client: { id: clientId } }, jobId);

export async function deliverClientFile(ctx: CompanyContext, request: Parsed<'getDeliveredFile'>) {
  const file = await getFinal(ctx, request.id);
  return deliverFile(ctx, await getSignedJob(ctx, request.clientId, file.jobId), file, request);
}

export async function deliverClientArchive(
  ctx: CompanyContext,
  request: Parsed<'getDeliveredArchive'>,
) {
  const job = await getSignedJob(ctx, request.clientId, request.id);
  return deliverArchive(ctx, await getDelivery(ctx, job), request);
}

export const getClientDelivery = async (ctx: ClientContext, jobId: string) =>
  getDelivery(ctx, await getClientJob(ctx, jobId));
