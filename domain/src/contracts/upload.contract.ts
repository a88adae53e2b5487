import * as z from 'zod';
import { noOutput, TEAM, type ContractTable } from '../api/contract';
import { byId, id, requiredText, text } from '../schemas/common.schema';

export const MAX_FILE_BYTES = 500 * 2 ** 20;

const progress = z.object({ offset: z.int() });

export const uploadContracts = {
  startUpload: {
    method: 'POST',
    path: '/files/uploads',
    summary: 'Start a resumable upload',
    access: TEAM,
    input: z.object({
      name: requiredText(255, 'The file needs a name'),
      bytes: z.int().min(1, 'The file is empty'),
      contentType: text(255),
    }),
    output: progress.extend({ uploadId: id, chunkSize: z.int() }),
  },
  sendChunk: {
    method: 'PUT',
    path: '/files/uploads/:id',
    summary: 'Send at most `chunkSize` bytes, from the position in the `Upload-Offset` header',
    access: TEAM,
    input: byId,
    output: progress,
    rawBody: true,
  },
  getUpload: {
    method: 'GET',
    path: '/files/uploads/:id',
    summary: 'How many bytes are confirmed',
    access: TEAM,
    input: byId,
    output: progress.extend({ chunkSize: z.int() }),
  },
  completeUpload: {
    method: 'POST',
    path: '/files/uploads/:id/complete',
    summary: 'Finish an upload, for a key that its uploader can use once',
    access: TEAM,
    input: byId,
    output: z.object({ fileKey: id }),
  },
  cancelUpload: {
    method: 'DELETE',
    path: '/files/uploads/:id',
    summary: 'Give up an upload that has not been used',
    access: TEAM,
    input: byId,
    output: noOutput,
    afterTrial: true,
  },
} as const satisfies ContractTable;
