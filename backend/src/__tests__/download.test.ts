import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { PassThrough, Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import archiveCrc32 from 'buffer-crc32';
import contentDisposition from 'content-disposition';
import fc from 'fast-check';
import yauzl from 'yauzl';
import { addFinal, addSource, plainPhoto, videoOfBytes } from '../../../test/support/media';
import type { Studio } from '../../../test/support/studio';
import { archiveReply } from '../services/archive.service';
import { checksum, download, entriesOf, unzip } from './support/files';
import { eventually, testServer } from './support/server';

const server = testServer();

let studio: Studio;
beforeAll(async () => void (studio = await server.studio()));
afterEach(() => jest.restoreAllMocks());

const archiveUrl = async (id: string) =>
  (await studio.owner.call('getJobGallery', { id })).archiveUrl;

async function savedName(address: string) {
  const { headers } = await fetch(address, { method: 'HEAD' });
  return contentDisposition.parse(headers.get('Content-Disposition')).parameters.filename;
}

const entryOf = (name: string, content: Buffer) => ({
  name,
  bytes: content.length,
  open: async () => Readable.from(content),
});

test('an original keeps its name, alone and in an archive named after the whole address', async () => {
  const job = await studio.book({ address: '12 St. Sample Rd. Apt. 4' });
  const photo = await plainPhoto();
  const { downloadUrl } = await addFinal(studio.owner, job.id, '07-kitchen.jpg', photo);

  expect(await savedName(downloadUrl)).toBe('07-kitchen.jpg');
  expect(await savedName(await archiveUrl(job.id))).toBe('12 St. Sample Rd. Apt. 4.zip');
  expect(await unzip(await download(await archiveUrl(job.id)))).toEqual([
    { name: '07-kitchen.jpg', content: photo },
  ]);
});

test('three photos of one name are three entries, numbered in gallery order', async () => {
  const { id } = await studio.book();
  const photos = await Promise.all(
    ['red', 'green', 'blue'].map((background) => plainPhoto({ background })),
  );
  let last;
  for (const photo of photos) last = await addFinal(studio.owner, id, 'front.jpg', photo);
  await studio.owner.call('arrangeGallery', { id, order: [last.id] });

  expect(await unzip(await download(await archiveUrl(id)))).toEqual([
    { name: '01-front.jpg', content: photos[2] },
    { name: '02-front.jpg', content: photos[0] },
    { name: '03-front.jpg', content: photos[1] },
  ]);
});

test('the editor gets the sources as one archive, under names that cannot clash or escape', async () => {
  const { id } = await studio.book();
  const names = ['DSC_1.NEF', 'dsc_1.nef', '../../façade.cr3'];
  for (const name of names) await addSource(studio.photographer, id, name, Buffer.from(name));

  const summary = await studio.editor.call('getSourceSummary', { id });
  expect(summary).toMatchObject({ count: 3, bytes: Buffer.byteLength(names.join('')) });
  const entries = await unzip(await download(summary.archiveUrl));
  expect(entries.map(({ name }) => name)).toEqual([
    'DSC_1.NEF',
    'dsc_1 (2).nef',
    '..-..-façade.cr3',
  ]);
  expect(entries.map(({ content }) => String(content))).toEqual(names);
});

test('a video is served in any range, across its chunks', async () => {
  const video = videoOfBytes(40_000_000);
  const { previewUrl } = await addFinal(studio.owner, (await studio.book()).id, 'tour.mp4', video);
  async function ask(range: string, more = {}) {
    const reply = await fetch(previewUrl, { headers: { Range: `bytes=${range}`, ...more } });
    const body = Buffer.from(await reply.arrayBuffer());
    return [reply.status, reply.headers.get('Content-Range'), checksum(body)];
  }
  const part = (start: number, end: number) => [
    206,
    `bytes ${start}-${end}/40000000`,
    checksum(video.subarray(start, end + 1)),
  ];

  expect(await ask('0-1')).toEqual(part(0, 1));
  expect(await ask('-5')).toEqual(part(39_999_995, 39_999_999));
  expect((await ask('40000000-')).slice(0, 2)).toEqual([416, 'bytes */40000000']);
  expect(await ask('0-1', { 'If-Range': '"another"' })).toEqual([200, null, checksum(video)]);
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 4 }),
      fc.nat(99),
      fc.nat(99),
      async (seam, before, length) => {
        const start = seam * 8 * 2 ** 20 - before;
        expect(await ask(`${start}-${start + length}`)).toEqual(part(start, start + length));
      },
    ),
    { numRuns: 30 },
  );
});

test.each([0, 1, 550, 800, 2000])('an archive of %i files is as long as it says', async (count) => {
  const entries = Array.from({ length: count }, () =>
    entryOf('living-room-window.jpg', randomBytes(3)),
  );
  const reply = archiveReply(server.ctx, 'All', entries);
  const archive = await buffer(reply.open());
  expect(archive.length).toBe(reply.bytes);
  expect(new Set((await unzip(archive)).map(({ name }) => name)).size).toBe(count);
});

test('an archive waits for a slow reader with one file open, and closes it if they leave', async () => {
  const opened: PassThrough[] = [];
  async function open() {
    opened.push(new PassThrough());
    return opened.at(-1);
  }
  const entries = ['a', 'b'].map((name) => ({ name, bytes: 1_680_000_000, open }));
  const archive = archiveReply(server.ctx, 'All', entries).open();
  await eventually(() => expect(opened).toHaveLength(1));

  for (let piece = 0; piece < 100; piece++) opened[0].write(Buffer.alloc(2 ** 16));
  await eventually(() => expect(opened[0].isPaused()).toBe(true));
  archive.destroy();
  await eventually(() => expect(opened.map(({ destroyed }) => destroyed)).toEqual([true]));
});

test('an archive whose file is missing or short breaks off, and never looks whole', async () => {
  const sound = entryOf('a', randomBytes(9));
  for (const fault of [{ bytes: 10 }, { open: () => Promise.reject(new Error('Gone')) }]) {
    const archive = archiveReply(server.ctx, 'All', [sound, { ...sound, ...fault }]).open();
    await expect(buffer(archive)).rejects.toThrow();
  }
});

test('an entry that arrives in pieces has the checksum of the whole', async () => {
  const pieces = [randomBytes(1_000_000), randomBytes(7)];
  const entry = { name: 'a', bytes: 1_000_007, open: async () => Readable.from(pieces) };
  const archive = await buffer(archiveReply(server.ctx, 'All', [entry]).open());
  const [stored] = await entriesOf(
    await promisify(yauzl.fromBuffer)(archive, { lazyEntries: true }),
  );
  expect(stored.crc32).toBe(crc32(Buffer.concat(pieces)));
});

test('nine videos of 480,000,000 bytes make a valid ZIP64 archive', async () => {
  // The archive's own checksum is JavaScript, and takes half a minute over this much. The test
  // above shows that it agrees with Node's.
  jest.spyOn(archiveCrc32, 'unsigned').mockImplementation(crc32);
  const blocks = Array.from({ length: 9 }, () => randomBytes(1_000_000));
  const videos = blocks.map((block) => Array<Buffer>(480).fill(block));
  const reply = archiveReply(
    server.ctx,
    'All',
    videos.map((video) => ({
      name: 'tour.mp4',
      bytes: 480_000_000,
      open: async () => Readable.from(video),
    })),
  );

  // The blocks pass through uncopied, so the archive can be held as a list of them.
  const pieces: { at: number; piece: Buffer }[] = [];
  let length = 0;
  await finished(
    reply.open().on('data', (piece) => {
      pieces.push({ at: length, piece });
      length += piece.length;
    }),
  );
  expect(length).toBe(reply.bytes);

  const reader = new yauzl.RandomAccessReader();
  reader._readStreamForRange = (start: number, end: number) =>
    Readable.from(
      pieces
        .filter(({ at, piece }) => at < end && at + piece.length > start)
        .map(({ at, piece }) => piece.subarray(Math.max(start - at, 0), end - at)),
    );
  const zip = await promisify(yauzl.fromRandomAccessReader)(reader, length, {
    autoClose: false,
    lazyEntries: true,
  });
  const entries = await entriesOf(zip);
  expect(entries).toHaveLength(9);
  for (const [index, entry] of entries.entries()) {
    const expected = videos[index].reduce((sum, block) => crc32(block, sum), 0);
    const content = await promisify(zip.openReadStream.bind(zip))(entry);
    let sum = 0;
    await once(
      content.on('data', (piece) => (sum = crc32(piece, sum))),
      'end',
    );
    expect([entry.crc32, sum]).toEqual([expected, expected]);
  }
}, 180_000);
