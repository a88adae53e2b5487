import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';
import type { Storage } from './storage.adapter';

const BUFFER_BYTES = 2 ** 20;
const FLUSHES_AT_ONCE = 4;

/** Gives the size of what it has flushed, or nothing if that is not there. */
async function flush(path: string, flags: string) {
  const file = await open(path, flags).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
  });
  try {
    await file?.sync();
    return (await file?.stat())?.size;
  } finally {
    await file?.close();
  }
}

export const folderStorage = (root: string): Storage => ({
  async put(key, content) {
    const path = join(root, key);
    const unfinished = `${path}.${randomUUID()}.part`;
    await mkdir(dirname(path), { recursive: true });
    try {
      await pipeline(
        Buffer.isBuffer(content) ? Readable.from(content) : content,
        createWriteStream(unfinished, { highWaterMark: BUFFER_BYTES }),
      );
      await rename(unfinished, path);
    } catch (error) {
      await rm(unfinished, { force: true });
      throw error;
    }
  },

  async secure(objects) {
    const inTurn = pLimit(FLUSHES_AT_ONCE);
    const files = objects.map(({ key }) => join(root, key));
    // A file's name is kept in its folder, which Windows does not let a program flush.
    const folders = process.platform === 'win32' ? [] : [...new Set(files.map(dirname))];
    const sizes = await Promise.all([
      ...files.map((file) => inTurn(flush, file, 'r+')),
      ...folders.map((folder) => inTurn(flush, folder, 'r')),
    ]);
    return objects.every(({ bytes }, index) => sizes[index] === bytes);
  },

  async get(key, range) {
    const file = await open(join(root, key));
    return file.createReadStream({ ...range, highWaterMark: BUFFER_BYTES / 4 });
  },

  pathOf: (key) => resolve(root, key),

  removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
});
