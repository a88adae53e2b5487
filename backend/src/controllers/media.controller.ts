import type { FileSize, MediaFile } from '@dormer/domain';
import type { CompanyContext } from '../context';
import type { FinalRow } from '../models/final.model';
import { addFinal, getFinal, listFinals, removeFinals } from '../services/final.service';
import { finalReply, finalsArchive } from '../services/finalContent.service';
import { getJob } from '../services/job.service';
import {
  arrangeGallery,
  getGallery,
  mailGallery,
  publishFiles,
  unpublishFiles,
} from '../services/jobGallery.service';
import { signedLink } from '../utils/signing';
import type { Controller } from './controller';

function showFinal(ctx: CompanyContext, final: FinalRow): MediaFile {
  const link = (size: FileSize, download?: true) =>
    signedLink(ctx, 'getFinalContent', { id: final.id, size, download });
  return {
    ...final,
    thumbnailUrl: final.sizedBytes && link('thumbnail'),
    previewUrl: final.kind === 'video' ? link('original') : final.sizedBytes && link('2048'),
    downloadUrl: link('original', true),
  };
}

export const filesOfJob = async (ctx: CompanyContext, jobId: string) =>
  (await listFinals(ctx, jobId)).map((final) => showFinal(ctx, final));

export const add: Controller<'addFinal'> = async (ctx, input) =>
  showFinal(ctx, await addFinal(ctx, input));

export const remove: Controller<'removeFinals'> = removeFinals;
export const publish: Controller<'publishFiles'> = publishFiles;
export const unpublish: Controller<'unpublishFiles'> = unpublishFiles;
export const arrange: Controller<'arrangeGallery'> = arrangeGallery;
export const mail: Controller<'mailGallery'> = (ctx, { id }) => mailGallery(ctx, id);

export const gallery: Controller<'getJobGallery'> = async (ctx, { id }) => {
  await getJob(ctx, id);
  const { cover, ...rest } = await getGallery(ctx, id, { publishedOnly: false });
  return {
    ...rest,
    coverId: cover?.id ?? null,
    archiveUrl: signedLink(ctx, 'getFinalsArchive', { id }),
  };
};

export const content: Controller<'getFinalContent'> = async (ctx, { id, size, download }) =>
  finalReply(ctx, await getFinal(ctx, id), size, { download });

export const archive: Controller<'getFinalsArchive'> = async (ctx, { id }) => {
  const finals = (await listFinals(ctx, id)).filter(({ status }) => status !== 'failed');
  return finalsArchive(ctx, (await getJob(ctx, id)).address, finals, 'original');
};
