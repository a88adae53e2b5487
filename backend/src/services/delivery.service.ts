import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import {
  found,
  Refusal,
  type ArchiveChoice,
  type DeliveredFileRequest,
  type DownloadChoice,
} from '@dormer/domain';
import type { CompanyContext } from '../context';
import { watermark } from '../media/watermark';
import type { FinalRow } from '../models/final.model';
import type { JobRow } from '../models/job.model';
import { digest } from '../utils/signing';
import { finalReply, finalsArchive } from './finalContent.service';
import { holdOf } from './hold.service';
import { getGallery } from './jobGallery.service';
import { listTasksOfJob, requestRevision } from './task.service';

// Publishing and the hold are read again for every file, so they govern addresses given out earlier.

type DeliveredJob = Pick<JobRow, 'id' | 'address' | 'holdDownloads'>;
export type Delivery = Awaited<ReturnType<typeof getDelivery>>;

const downloadsHeld = () =>
  new Refusal('DOWNLOADS_HELD', 'Downloads open once the invoice has been paid.');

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

function checkPublished(job: DeliveredJob, file: FinalRow) {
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
    open: async () => Readable.from(await watermark(await buffer(await clean.open()))),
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

export async function askForRevision(
  ctx: CompanyContext,
  job: DeliveredJob,
  photo: FinalRow,
  notes: string,
) {
  checkPublished(job, photo);
  await requestRevision(ctx, { jobId: job.id, fileId: photo.id, notes });
}

export const listRevisingFileIds = async (ctx: CompanyContext, job: DeliveredJob) =>
  (await listTasksOfJob(ctx, job.id)).flatMap(({ revisionFileId, state }) =>
    revisionFileId && state !== 'done' ? [revisionFileId] : [],
  );
