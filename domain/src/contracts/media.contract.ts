import * as z from 'zod';
import { EDITORS, fileOutput, noOutput, OWNERS, TEAM, type ContractTable } from '../api/contract';
import { byId, id, queryFlag } from '../schemas/common.schema';
import {
  fileSize,
  jobGallery,
  MAX_FINALS,
  MAX_TOUR_LINKS,
  mediaFile,
  tourLink,
} from '../schemas/media.schema';

const fileIds = z.array(id).min(1, 'Choose at least one file').max(MAX_FINALS);

export const mediaContracts = {
  addFinal: {
    method: 'POST',
    path: '/jobs/:id/files',
    summary: 'Add an upload to a job as a final, as an owner or the task’s editor',
    access: EDITORS,
    input: byId.extend({ fileKey: id, editTaskId: id.nullish() }),
    output: mediaFile,
    topics: ['file'],
  },
  removeFinals: {
    method: 'POST',
    path: '/jobs/:id/files/remove',
    summary: 'Delete finals. An editor can delete their own that are not published',
    access: EDITORS,
    input: byId.extend({ fileIds }),
    output: noOutput,
    topics: ['file'],
  },
  publishFiles: {
    method: 'POST',
    path: '/jobs/:id/publish',
    summary:
      'Show the client these finals, or all, if ready. They get an e-mail the first time, and when `replaceRevised` puts a revised photo in the old one’s place',
    access: OWNERS,
    input: byId.extend({ fileIds: fileIds.optional(), replaceRevised: z.boolean().optional() }),
    output: z.object({ published: z.int(), notReady: z.int(), mailed: z.boolean() }),
    topics: ['file'],
  },
  unpublishFiles: {
    method: 'POST',
    path: '/jobs/:id/unpublish',
    summary: 'Take back these finals, or all, from the portal and from every link',
    access: OWNERS,
    input: byId.extend({ fileIds: fileIds.optional() }),
    output: noOutput,
    topics: ['file'],
    afterTrial: true,
  },
  getJobGallery: {
    method: 'GET',
    path: '/jobs/:id/gallery',
    summary: 'A gallery’s cover and tour links. The job’s `files` are in gallery order',
    access: TEAM,
    input: byId,
    output: jobGallery,
    topics: ['file', 'gallery'],
  },
  arrangeGallery: {
    method: 'PATCH',
    path: '/jobs/:id/gallery',
    summary: 'Set the cover, the tour links or the order. Files left out of `order` follow it',
    access: OWNERS,
    input: byId.extend({
      order: fileIds.optional(),
      coverId: id.optional(),
      tourLinks: z.array(tourLink).max(MAX_TOUR_LINKS).optional(),
    }),
    output: noOutput,
    topics: ['file'],
  },
  mailGallery: {
    method: 'POST',
    path: '/jobs/:id/gallery/mail',
    summary: 'E-mail the client about the gallery again',
    access: OWNERS,
    input: byId,
    output: noOutput,
    topics: ['file'],
  },
  getFinalContent: {
    method: 'GET',
    path: '/finals/:id/:size',
    summary: 'A final at a size, for the team',
    access: 'link',
    input: byId.extend({ size: fileSize, download: queryFlag.optional() }),
    output: fileOutput,
  },
  getFinalsArchive: {
    method: 'GET',
    path: '/jobs/:id/files/archive',
    summary: 'The originals of a job’s finals as one ZIP, for the team',
    access: 'link',
    input: byId,
    output: fileOutput,
  },
} as const satisfies ContractTable;
