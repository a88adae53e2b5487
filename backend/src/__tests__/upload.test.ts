import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { contracts, DAY_MINUTES, MAX_FILE_BYTES, requestFor } from '@dormer/domain';
import fc from 'fast-check';
import type { Studio } from '../../../test/support/studio';
import { clearAbandonedUploads } from '../services/storedFile.service';
import { checksum, download, objectsOf } from './support/files';
import { eventually, refusalOf, testServer } from './support/server';

const server = testServer();
const MB = 1_000_000;

let studio: Studio;
let jobId: string;
beforeAll(async () => {
  studio = await server.studio();
  jobId = (await studio.book()).id;
});

const start = async (bytes: number) =>
  (await studio.owner.call('startUpload', { name: 'tour.mp4', bytes, contentType: '' })).uploadId;
const confirmed = async (id: string) => (await studio.owner.call('getUpload', { id })).offset;
const objects = (id: string) => objectsOf(server, studio.company.id, id);

async function finish(id: string) {
  const { fileKey } = await studio.owner.call('completeUpload', { id });
  return (await studio.owner.call('addSource', { id: jobId, fileKey })).downloadUrl;
}

async function sendSpan(id: string, file: Buffer, from: number, to: number) {
  for (let offset = from; offset < to; offset += 5 * MB) {
    await studio.owner.sendChunk(id, offset, file.subarray(offset, offset + 5 * MB)).expect(200);
  }
}

/** Announces a whole chunk, sends `sent` bytes of it, and leaves the connection open. */
async function sendPart(id: string, offset: number, chunk: Buffer, sent: number) {
  const call = request(server.origin + requestFor(contracts.sendChunk, { id }).url, {
    method: 'PUT',
    agent: false,
    headers: {
      Authorization: `Bearer ${studio.owner.token()}`,
      'Upload-Offset': offset,
      'Content-Length': chunk.length,
    },
  }).on('error', () => undefined);
  await new Promise((resolve) => call.write(chunk.subarray(0, sent), resolve));
  return call;
}

test('an upload that loses the network needs only the bytes after the confirmed ones', async () => {
  const file = randomBytes(40 * MB);
  const id = await start(file.length);
  await sendSpan(id, file, 0, 15 * MB);
  (await sendPart(id, 15 * MB, file.subarray(15 * MB, 20 * MB), 2 * MB)).destroy();

  expect(await confirmed(id)).toBe(15 * MB);
  expect(await refusalOf(finish(id))).toMatchObject({ code: 'UPLOAD_INCOMPLETE' });
  await sendSpan(id, file, 15 * MB, 40 * MB);
  expect(checksum(await download(await finish(id)))).toBe(checksum(file));
});

test('a chunk that hangs half sent blocks no retry, and is not doubled when it ends', async () => {
  const file = randomBytes(25 * MB);
  const id = await start(file.length);
  await sendSpan(id, file, 0, 15 * MB);
  const chunk = file.subarray(15 * MB, 19 * MB);
  const hung = await sendPart(id, 15 * MB, chunk, 2 * MB);
  await eventually(async () => expect(await objects(id)).toHaveLength(4));

  await sendSpan(id, file, 15 * MB, 20 * MB);
  const [late] = await once(hung.end(chunk.subarray(2 * MB)), 'response');
  expect(late.resume().statusCode).toBe(409);

  await sendSpan(id, file, 20 * MB, 25 * MB);
  expect(checksum(await download(await finish(id)))).toBe(checksum(file));
});

test('a 500 MB upload cut at random points arrives with the same checksum', async () => {
  const pool = randomBytes(16 * MB);
  const tries = fc.sample(
    fc.noBias(
      fc.record({
        from: fc.nat(8 * MB),
        length: fc.integer({ min: 4 * MB, max: 8 * MB }),
        cutAt: fc.nat(16 * MB),
      }),
    ),
    200,
  );
  const id = await start(MAX_FILE_BYTES);
  const [sent, arrived] = [createHash('sha1'), createHash('sha1')];
  let cuts = 0;

  for (let offset = 0; offset < MAX_FILE_BYTES; offset = await confirmed(id)) {
    const { from, length, cutAt } = tries.pop();
    const chunk = pool.subarray(from, from + Math.min(length, MAX_FILE_BYTES - offset));
    if (cutAt < chunk.length) {
      (await sendPart(id, offset, chunk, cutAt)).destroy();
      cuts++;
    }
    await studio.owner.sendChunk(id, offset, chunk).expect(200);
    sent.update(chunk);
  }

  for await (const piece of (await fetch(await finish(id))).body) arrived.update(piece);
  expect(cuts).toBeGreaterThan(10);
  expect(arrived.digest('hex')).toBe(sent.digest('hex'));
});

test('a file over the limit, or an empty one, is refused when it starts', async () => {
  expect(await refusalOf(start(MAX_FILE_BYTES + 1))).toMatchObject({
    code: 'TOO_LARGE',
    message: 'A file can be at most 500 MB.',
  });
  expect(await refusalOf(start(0))).toMatchObject({ code: 'INVALID_INPUT' });
});

test('a chunk out of place, too long or empty changes nothing', async () => {
  const id = await start(10);
  const send = (offset: number, text: string) =>
    studio.owner.sendChunk(id, offset, Buffer.from(text));
  await send(0, 'abcd').expect(200);

  for (const offset of [0, 5]) {
    const { body } = await send(offset, 'x').expect(409);
    expect(body.error).toMatchObject({ code: 'WRONG_OFFSET', details: { offset: 4 } });
  }
  await send(4, 'efghijk').expect(413);
  await send(-1, 'x').expect(400);
  await send(4, '').expect(200);
  expect(await objects(id)).toHaveLength(1);

  await send(4, 'efghij').expect(200);
  expect(String(await download(await finish(id)))).toBe('abcdefghij');
});

test('a file key works once, and only for whoever uploaded it', async () => {
  const fileKey = await studio.photographer.upload('a.nef', Buffer.from('raw'));
  const use = async (person) =>
    (await refusalOf(person.call('addSource', { id: jobId, fileKey }))).code;

  expect(await use(studio.owner)).toBe('NOT_FOUND');
  const atOnce = await Promise.all([use(studio.photographer), use(studio.photographer)]);
  expect(atOnce.sort()).toEqual(['ACCEPTED', 'FILE_ALREADY_USED']);
  expect(await refusalOf(studio.photographer.call('cancelUpload', { id: fileKey }))).toMatchObject({
    code: 'FILE_ALREADY_USED',
  });
});

test('cancelled and abandoned uploads are cleared away, and no others', async () => {
  const [cancelled, abandoned, slow, used] = await Promise.all([2, 2, 3, 1].map(start));
  for (const id of [cancelled, abandoned, slow, used])
    await studio.owner.sendChunk(id, 0, Buffer.from('a'));
  await finish(used);
  await studio.owner.call('cancelUpload', { id: cancelled });
  server.passMinutes(6 * DAY_MINUTES);
  await studio.owner.sendChunk(slow, 1, Buffer.from('b'));

  server.passMinutes(2 * DAY_MINUTES);
  await clearAbandonedUploads(server.ctx);
  await server.work();

  const kept = await Promise.all([cancelled, abandoned, slow, used].map(objects));
  expect(kept.map(({ length }) => length)).toEqual([0, 0, 2, 1]);
  expect(await refusalOf(confirmed(abandoned))).toMatchObject({ code: 'NOT_FOUND' });
});
