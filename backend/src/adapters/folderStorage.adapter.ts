import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import pLimit from 'p-limit';
import type { Storage } from './storage.adapter';

const BUFFER_BYTES = 2 ** 20;

/** Writes a file through to the disk, and gives its length. */
async function flush(path: string) {
  const file = await open(path, 'r+');
  try {
    await file.sync();
    return (await file.stat()).size;
  } finally {
    await file.close();
  }
}

const oneAtATime = pLimit(1);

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
    // Begun while the next chunk arrives, so that `secure` seldom waits. It reports any failure.
    oneAtATime(flush, path).catch(() => undefined);
  },

  secure: async (key, bytes) => (await flush(join(root, key))) === bytes,

  async get(key, range) {
    const file = await open(join(root, key));
    return file.createReadStream({ ...range, highWaterMark: BUFFER_BYTES / 4 });
  },

  removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
});
