import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Storage } from './storage.adapter';

const BUFFER_BYTES = 2 ** 20;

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

  async secure(key, bytes) {
    const file = await open(join(root, key), 'r+');
    try {
      await file.sync();
      return (await file.stat()).size === bytes;
    } finally {
      await file.close();
    }
  },

  async get(key, range) {
    const file = await open(join(root, key));
    return file.createReadStream({ ...range, highWaterMark: BUFFER_BYTES / 4 });
  },

  removeFolder: (folder) => rm(join(root, folder), { recursive: true, force: true }),
});
