import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { Storage } from '../../backend/src/adapters/storage.adapter';

const read = async (storage: Storage, ...what: Parameters<Storage['get']>) =>
  buffer(await storage.get(...what));
const content = randomBytes(300_000);

/** What every kind of storage must do. */
export const storageSuite: Record<string, (storage: Storage) => Promise<void>> = {
  async 'gives back what was put, whole or by range'(storage) {
    const key = `${randomUUID()}/file/0`;
    await storage.put(key, Readable.from([content.subarray(0, 7), content.subarray(7)]));
    assert.ok(await storage.secure([{ key, bytes: content.length }]));
    assert.ok(content.equals(await read(storage, key)));
    assert.ok(
      content.subarray(5, 70_001).equals(await read(storage, key, { start: 5, end: 70_000 })),
    );
  },

  async 'keeps nothing of a stream that breaks'(storage) {
    const key = `${randomUUID()}/file/0`;
    async function* breaking() {
      yield content.subarray(0, 1000);
      throw new Error('Cut off');
    }
    await assert.rejects(storage.put(key, Readable.from(breaking())));
    await assert.rejects(read(storage, key));
  },

  async 'removes a folder, twice if asked, and not its neighbour'(storage) {
    const root = randomUUID();
    for (const key of ['a/1', 'a/deep/2', 'ab/1']) await storage.put(`${root}/${key}`, content);
    await storage.removeFolder(`${root}/a`);
    await storage.removeFolder(`${root}/a`);
    await assert.rejects(read(storage, `${root}/a/1`));
    await assert.rejects(read(storage, `${root}/a/deep/2`));
    assert.ok(content.equals(await read(storage, `${root}/ab/1`)));
  },
};
