import { isTransient, problemOf, Refusal, type Problem } from '@dormer/domain';
import { backoffMs } from '../../utils/backoff';
import type { ApiClient, Chunk } from '../apiClient';
import type { LocalFile } from './localFile';
import { readChunk } from './readFile';

const FIRST_CHUNK_BYTES = 2 ** 20;
const MIN_CHUNK_BYTES = 2 ** 16;
const QUICK_CHUNK_MS = 2000;
const CHUNK_TIMEOUT_MS = 60_000;
const MAX_FAILURES_IN_A_ROW = 4;

// On a link that has proved quick, the next file need not start small.
let lastSize = 0;

/** The server has lost part of the file, so there is nothing to continue. */
export const mustStartOver = ({ code }: Problem) => code === 'UPLOAD_DAMAGED';

interface UploadOptions {
  /** An earlier try at the same file, to continue from its last confirmed byte. */
  uploadId?: string;
  signal?: AbortSignal;
  onProgress?(progress: { uploadId: string; offset: number }): void;
}

async function begin(api: ApiClient, { name, bytes, contentType }: LocalFile, uploadId?: string) {
  try {
    if (uploadId) return { uploadId, ...(await api.call('getUpload', { id: uploadId })) };
  } catch (error) {
    // The server clears away uploads that were left for too long.
    if (problemOf(error).code !== 'NOT_FOUND') throw error;
  }
  return api.call('startUpload', { name, bytes, contentType });
}

async function readExactly(file: LocalFile, offset: number, length: number) {
  const chunk = await readChunk(file, offset, length).catch(() => undefined);
  if (chunk && ('size' in chunk ? chunk.size : chunk.length) === length) return chunk;
  throw new Refusal('FILE_UNREADABLE', `${file.name} can no longer be read. Choose it again.`);
}

async function sendInTime(
  api: ApiClient,
  uploadId: string,
  offset: number,
  chunk: Chunk,
  signal?: AbortSignal,
) {
  const attempt = new AbortController();
  const abort = () => attempt.abort();
  const timer = setTimeout(abort, CHUNK_TIMEOUT_MS);
  signal?.addEventListener('abort', abort);
  try {
    return await api.sendChunk(uploadId, offset, chunk, attempt.signal);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** The one uploader. Chunks grow on a quick link and shrink on a poor one. Gives the `fileKey`. */
export async function uploadFile(api: ApiClient, file: LocalFile, options: UploadOptions = {}) {
  const { uploadId, chunkSize, offset: confirmed } = await begin(api, file, options.uploadId);
  let offset = confirmed;
  let size = Math.max(FIRST_CHUNK_BYTES, lastSize);
  let failures = 0;

  while (offset < file.bytes) {
    options.onProgress?.({ uploadId, offset });
    lastSize = size;
    const length = Math.min(size, chunkSize, file.bytes - offset);
    const chunk = await readExactly(file, offset, length);
    if (options.signal?.aborted) throw new Refusal('CANCELLED', 'The upload was cancelled.');

    const began = Date.now();
    try {
      offset = await sendInTime(api, uploadId, offset, chunk, options.signal);
      failures = 0;
      if (Date.now() - began < QUICK_CHUNK_MS) size = Math.max(size, length * 2);
    } catch (error) {
      const problem = problemOf(error);
      if (problem.code === 'WRONG_OFFSET') {
        offset = Number(problem.details?.offset);
      } else if (isTransient(problem) && ++failures < MAX_FAILURES_IN_A_ROW) {
        size = Math.max(Math.floor(length / 4), MIN_CHUNK_BYTES);
        await new Promise((resolve) => setTimeout(resolve, backoffMs(failures - 1)));
      } else {
        throw error;
      }
    }
  }
  options.onProgress?.({ uploadId, offset });
  return (await api.call('completeUpload', { id: uploadId })).fileKey;
}
