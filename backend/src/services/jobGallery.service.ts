import { canBeCover, coverAmong, Refusal, type Parsed } from '@dormer/domain';
import type { CompanyContext } from '../context';
import {
  changeReadyLetter,
  galleryReadyLetter,
  type GalleryLetter,
} from '../mails/galleryReady.mail';
import * as finalModel from '../models/final.model';
import type { FinalRow } from '../models/final.model';
import * as galleryModel from '../models/jobGallery.model';
import { getClient } from './client.service';
import { changeFiles, idsOf, listFinals, pickFinals } from './final.service';
import { holdOf } from './hold.service';
import { getJob } from './job.service';
import { queueMail } from './mail.service';
import { findRevisedPhotos, replacePhoto } from './replacement.service';

/** A job's finals in gallery order, with a cover from among them. */
export async function getGallery(
  ctx: CompanyContext,
  jobId: string,
  { publishedOnly }: { publishedOnly: boolean },
) {
  const saved = await galleryModel.find(ctx, jobId);
  const files = (await listFinals(ctx, jobId)).filter((file) => file.published || !publishedOnly);
  return {
    files,
    cover: coverAmong(files, saved?.coverId),
    tourLinks: saved?.tourLinks ?? [],
    mailedAt: saved?.mailedAt ?? null,
  };
}

export function arrangeGallery(
  ctx: CompanyContext,
  { id: jobId, order, ...changes }: Parsed<'arrangeGallery'>,
) {
  return changeFiles(ctx, jobId, async (tx) => {
    if (changes.coverId && !(await pickFinals(tx, jobId, [changes.coverId])).every(canBeCover)) {
      throw new Refusal('NOT_A_PICTURE', 'The cover must be a photo that is ready.');
    }
    if (order) {
      const finals = [...(await pickFinals(tx, jobId, order)), ...(await listFinals(tx, jobId))];
      await finalModel.reorder(tx, [...new Set(idsOf(finals))]);
    }
    await galleryModel.save(tx, jobId, changes);
  });
}

async function tellClient(
  tx: CompanyContext,
  jobId: string,
  letter: GalleryLetter,
  files: FinalRow[],
) {
  const job = await getJob(tx, jobId);
  const gallery = { files, isHeld: !!(await holdOf(tx, job)) };
  await queueMail(tx, letter(tx, await getClient(tx, job.clientId), job, gallery));
  await galleryModel.save(tx, jobId, { mailedAt: tx.now() });
}

export function mailGallery(ctx: CompanyContext, jobId: string) {
  return changeFiles(ctx, jobId, async (tx) => {
    const { files } = await getGallery(tx, jobId, { publishedOnly: true });
    if (files.length === 0) throw new Refusal('NOTHING_PUBLISHED', 'Publish a file first.');
    await tellClient(tx, jobId, galleryReadyLetter, files);
  });
}

/** A photo that was replaced comes back only by name. */
export function publishFiles(
  ctx: CompanyContext,
  { id: jobId, fileIds, replaceRevised }: Parsed<'publishFiles'>,
) {
  return changeFiles(ctx, jobId, async (tx) => {
    const picked = await pickFinals(tx, jobId, fileIds);
    const finals = fileIds ? picked : picked.filter(({ replacedById }) => !replacedById);
    const ready = idsOf(finals.filter(({ status }) => status === 'ready'));
    if (ready.length === 0) {
      throw new Refusal('NOTHING_TO_PUBLISH', 'There is no file that is ready to publish.');
    }
    const revised = replaceRevised ? await findRevisedPhotos(tx, jobId, ready) : [];
    await finalModel.update(tx, ready, { published: true, replacedById: null });
    for (const { old, fix } of revised) if (old) await replacePhoto(tx, old, fix);

    const isShown = (id: string) => !revised.some(({ old }) => old?.id === id);
    const fixes = revised.map(({ fix }) => fix).filter(({ id }) => isShown(id));
    const isFirstTime = !(await galleryModel.find(tx, jobId))?.mailedAt;
    if (isFirstTime) await mailGallery(tx, jobId);
    else if (fixes.length > 0) await tellClient(tx, jobId, changeReadyLetter, fixes);
    return {
      published: ready.filter(isShown).length,
      notReady: finals.length - ready.length,
      mailed: isFirstTime || fixes.length > 0,
    };
  });
}

export const unpublishFiles = (ctx: CompanyContext, { id, fileIds }: Parsed<'unpublishFiles'>) =>
  changeFiles(ctx, id, async (tx) => {
    await finalModel.update(tx, idsOf(await pickFinals(tx, id, fileIds)), { published: false });
  });
