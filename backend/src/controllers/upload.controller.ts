import { Refusal } from '@dormer/domain';
import type { Request } from 'express';
import {
  cancelUpload,
  CHUNK_BYTES,
  getUpload,
  getWholeUpload,
  receiveChunk,
  startUpload,
} from '../services/upload.service';
import type { Controller } from './controller';

function byteCount(req: Request, header: string) {
  const value = req.get(header) ?? '';
  if (/^\d{1,15}$/.test(value)) return Number(value);
  throw new Refusal('INVALID_INPUT', `The ${header} header must be a number of bytes.`);
}

export const start: Controller<'startUpload'> = async (ctx, file) => ({
  uploadId: (await startUpload(ctx, file)).id,
  chunkSize: CHUNK_BYTES,
  offset: 0,
});

export const receive: Controller<'sendChunk'> = async (ctx, { id }, { req }) => ({
  offset: await receiveChunk(ctx, id, {
    offset: byteCount(req, 'Upload-Offset'),
    bytes: byteCount(req, 'Content-Length'),
    content: req,
  }),
});

export const get: Controller<'getUpload'> = async (ctx, { id }) => ({
  offset: (await getUpload(ctx, id)).received,
  chunkSize: CHUNK_BYTES,
});

export const complete: Controller<'completeUpload'> = async (ctx, { id }) => ({
  fileKey: (await getWholeUpload(ctx, id)).id,
});

export const cancel: Controller<'cancelUpload'> = (ctx, { id }) => cancelUpload(ctx, id);
