import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import type { TestServer } from './server';

export const checksum = (bytes: Buffer) => createHash('sha1').update(bytes).digest('hex');

export const download = async (address: string) =>
  Buffer.from(await (await fetch(address)).arrayBuffer());

/** The objects that storage holds for a file. */
export const objectsOf = ({ ctx }: TestServer, companyId: string, fileKey: string) =>
  readdir(join(ctx.settings.STORAGE_DIR, companyId, fileKey)).catch(() => []);

export const entriesOf = (zip) =>
  new Promise<{ fileName: string }[]>((resolve, reject) => {
    const entries = [];
    zip.on('entry', (entry) => entries.push(entry) && zip.readEntry());
    zip.on('end', () => resolve(entries)).on('error', reject);
    zip.readEntry();
  });

/** An archive's names and contents, in its own order. */
export async function unzip(archive: Buffer) {
  const zip = await promisify(yauzl.fromBuffer)(archive, { lazyEntries: true });
  const open = promisify(zip.openReadStream.bind(zip));
  return Promise.all(
    (await entriesOf(zip)).map(async (entry) => ({
      name: entry.fileName,
      content: await buffer(await open(entry)),
    })),
  );
}
