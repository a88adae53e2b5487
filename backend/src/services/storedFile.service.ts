import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { addMinutes, DAY_MINUTES, found, Refusal } from '@dormer/domain';
import type { ByteRange } from '../adapters/storage.adapter';
import type { CompanyContext, Context } from '../context';
import * as uploadModel from '../models/upload.model';
import type { UploadRow } from '../models/upload.model';
import { enqueue, write, type Work } from './write';

const ABANDONED_AFTER_MINUTES = 7 * DAY_MINUTES;

export const removeFolderWork: Work<{ folder: string }> = { name: 'remove_folder' };

const folderOf = (companyId: string, fileKey: string) => `${companyId}/${fileKey}`;

/** A file's chunks and everything made from it share a folder, and are removed together. */
export const objectKey = (ctx: CompanyContext, fileKey: string, name: string) =>
  `${folderOf(ctx.company.id, fileKey)}/${name}`;

export const getFile = async (ctx: CompanyContext, fileKey: string) =>
  found(await uploadModel.find(ctx, fileKey), 'file');

/** Streams a file, or a range of it, across the chunks that it is stored in. */
export function readFile(ctx: CompanyContext, file: UploadRow, range?: ByteRange) {
  const { start, end } = range ?? { start: 0, end: file.bytes - 1 };
  async function* pieces() {
    let offset = 0;
    for (const [index, name] of file.chunkNames.entries()) {
      const bytes = file.chunkBytes[index] ?? 0;
      const wanted = { start: Math.max(start - offset, 0), end: Math.min(end - offset, bytes - 1) };
      if (wanted.start <= wanted.end)
        yield* await ctx.storage.get(objectKey(ctx, file.id, name), wanted);
      offset += bytes;
    }
  }
  return Readable.from(pieces(), { objectMode: false });
}

/** The part of a file reply that sends a file byte for byte. It reads nothing until it is opened. */
export const storedContent = (ctx: CompanyContext, fileKey: string, bytes: number) => ({
  bytes,
  ranges: true,
  version: fileKey,
  open: async (range?: ByteRange) => readFile(ctx, await getFile(ctx, fileKey), range),
});

/** Lends a file as a path on this machine, for a library that would otherwise hold it in memory. */
export async function withLocalFile<T>(
  ctx: CompanyContext,
  fileKey: string,
  use: (path: string) => Promise<T>,
) {
  const file = await getFile(ctx, fileKey);
  const [first, ...others] = file.chunkNames;
  const inPlace =
    first && others.length === 0 && ctx.storage.pathOf?.(objectKey(ctx, fileKey, first));
  try {
    if (inPlace) return await use(inPlace);
  } catch (error) {
    // A folder that is away looks like a damaged file. Making the copy tells the two apart.
    if (!(error instanceof Refusal)) throw error;
  }

  const folder = await mkdtemp(join(tmpdir(), 'dormer-'));
  const path = join(folder, 'file');
  try {
    await pipeline(readFile(ctx, file), createWriteStream(path, { highWaterMark: 2 ** 20 }));
    return await use(path);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Forgets a file that nothing refers to any more. Its bytes go once that has committed. */
export async function discardFile(tx: CompanyContext, fileKey: string) {
  await uploadModel.remove(tx, fileKey);
  await enqueue(tx, removeFolderWork, { folder: folderOf(tx.company.id, fileKey) });
}

export function clearAbandonedUploads(ctx: Context) {
  return write(ctx, async (tx) => {
    const cutoff = addMinutes(tx.now(), -ABANDONED_AFTER_MINUTES);
    for (const { companyId, id } of await uploadModel.removeUnclaimed(tx, cutoff)) {
      await enqueue(tx, removeFolderWork, { folder: folderOf(companyId, id) });
    }
  });
}

/** Stores what was made from a file, safely enough to be recorded as there. */
export async function storeObjects(
  { storage }: Context,
  objects: { key: string; content: Buffer }[],
) {
  await Promise.all(objects.map(({ key, content }) => storage.put(key, content)));
  const sizes = objects.map(({ key, content }) => ({ key, bytes: content.length }));
  if (!(await storage.secure(sizes))) throw new Error('What was just stored is not there whole');
}
