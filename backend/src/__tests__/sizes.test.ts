import { randomBytes } from 'node:crypto';
import { readFileSync, renameSync } from 'node:fs';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { addFinal, plainPhoto } from '../../../test/support/media';
import type { Studio } from '../../../test/support/studio';
import { openTry } from '../models/final.model';
import { sizeFinal } from '../services/sizing.service';
import { signedLink } from '../utils/signing';
import { download, objectsOf } from './support/files';
import { testServer, WITHOUT_MAIL } from './support/server';

const server = testServer(WITHOUT_MAIL);
const fixture = (name: string) => readFileSync(`test/fixtures/photos/${name}`);
const expected = JSON.parse(String(fixture('expected.json')));

let studio: Studio;
let jobId: string;
beforeAll(async () => void (studio = await server.studio()));
beforeEach(async () => void (jobId = (await studio.book()).id));
afterEach(() => jest.restoreAllMocks());

const inCompany = () => ({ ...server.ctx, company: studio.company });
const add = (content?: Buffer) => addFinal(studio.owner, jobId, 'photo.jpg', content);
const finals = async () => (await studio.owner.call('getJob', { id: jobId })).files;

/** Sizes a picture, and gives the function that downloads it at a size. */
async function sized(content: Buffer) {
  const { id } = await add(content);
  await server.work();
  return (size: string) => download(signedLink(inCompany(), 'getFinalContent', { id, size }));
}

async function colourAt(picture: Buffer, across: number, down = 0.5) {
  const { data, info } = await sharp(picture, { ignoreIcc: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at = (Math.floor(info.height * down) * info.width + Math.floor(info.width * across)) * 3;
  return [...data.subarray(at, at + 3)];
}

const distance = (a: number[], b: number[]) =>
  Math.max(...a.map((value, channel) => Math.abs(value - b[channel])));

async function expectPatches(picture: Buffer, patches: number[][], tolerance = 6) {
  for (const [index, patch] of patches.entries()) {
    const seen = await colourAt(picture, (2 * index + 1) / 6);
    expect(distance(seen, patch)).toBeLessThanOrEqual(tolerance);
  }
}

test.each(Object.keys(expected.files))('%s comes out at its sizes and colours', async (name) => {
  const { sizes, width, height, srgbPatches = [], tolerancePerChannel } = expected.files[name];
  const at = await sized(fixture(name));

  expect(await finals()).toMatchObject([{ status: 'ready', kind: 'photo', width, height }]);
  expect((await at('original')).equals(fixture(name))).toBe(true);
  for (const size of ['2048', '1024']) {
    const copy = await at(size);
    expect(await sharp(copy).metadata()).toMatchObject({
      format: 'jpeg',
      space: 'srgb',
      depth: 'uchar',
      width: sizes[size][0],
      height: sizes[size][1],
    });
    await expectPatches(copy, srgbPatches, tolerancePerChannel);
  }
});

const patches = () => sharp(fixture('small-800.jpg'));

test.each([
  ['an sRGB-tagged JPEG', patches().withIccProfile('srgb').jpeg()],
  ['a progressive JPEG', patches().jpeg({ progressive: true })],
  ['a P3 WebP', patches().withIccProfile('p3').webp({ lossless: true })],
  ['a P3 PNG with alpha', patches().ensureAlpha().withIccProfile('p3').png()],
  [
    'a 16-bit P3 TIFF',
    sharp(fixture('patches-p3.jpg'))
      .resize(900)
      .keepIccProfile()
      .toColourspace('rgb16')
      .tiff({ compression: 'none' }),
  ],
])('%s keeps its colours', async (_, picture) => {
  const at = await sized(await picture.toBuffer());
  await expectPatches(await at('thumbnail'), expected.sourcePatches);
});

test('a transparent floor plan has dark lines on white, at every size and depth', async () => {
  const plan = () => sharp(fixture('floor-plan-transparent.png'));
  for (const space of ['srgb', 'rgb16', 'b-w']) {
    const at = await sized(await plan().toColourspace(space).png().toBuffer());
    for (const size of ['1024', 'thumbnail']) {
      const copy = await at(size);
      expect(await colourAt(copy, 800 / 3000, 600 / 2000)).toEqual([255, 255, 255]);
      expect(Math.max(...(await colourAt(copy, 1500 / 3000, 200 / 2000)))).toBeLessThan(70);
    }
  }
});

// Where the stored top left corner belongs, by the EXIF standard.
test.each([
  [1, 0, 0],
  [2, 1, 0],
  [3, 1, 1],
  [4, 0, 1],
  [5, 0, 0],
  [6, 1, 0],
  [7, 1, 1],
  [8, 0, 1],
])('a photo in EXIF orientation %i comes out upright', async (orientation, right, bottom) => {
  const corner = await plainPhoto({ width: 300, height: 300, background: 'red' });
  const at = await sized(
    await sharp(await plainPhoto({ width: 1800, height: 1200 }))
      .composite([{ input: corner, gravity: 'northwest' }])
      .withMetadata({ orientation, icc: orientation % 2 ? 'p3' : 'srgb' })
      .toBuffer(),
  );

  const copy = await at('1024');
  const { width, height, orientation: left = 1 } = await sharp(copy).metadata();
  expect([width, height, left]).toEqual(orientation > 4 ? [683, 1024, 1] : [1024, 683, 1]);
  const seen = await colourAt(copy, 0.05 + right * 0.9, 0.05 + bottom * 0.9);
  expect(distance(seen, [255, 0, 0])).toBeLessThan(20);
});

const GPS_TAG = /\x88\x25|\x25\x88/;

test('a sized photo keeps the copyright and loses the position', async () => {
  const original = await sharp(fixture('with-gps.jpg'))
    .withExifMerge({ IFD0: { Copyright: 'Gable & Sons <2027>' } })
    .toBuffer();
  expect((await sharp(original).metadata()).exif.toString('latin1')).toMatch(GPS_TAG);

  const at = await sized(original);
  for (const size of ['2048', '1024', 'thumbnail']) {
    const { exif, xmpAsString } = await sharp(await at(size)).metadata();
    expect(exif.toString('latin1')).toContain('Gable & Sons <2027>');
    expect(exif.toString('latin1')).not.toMatch(GPS_TAG);
    expect(xmpAsString).toContain('>Gable &amp; Sons &lt;2027&gt;<');
  }
});

/** One grey pixel, with a copyright tag and a tag that no reader knows. */
function tiffWithNotice(notice: string) {
  const text = Buffer.from(`${notice}\0`);
  // prettier-ignore
  const tags = [
    [256, 3, 1, 1], [257, 3, 1, 1], [258, 3, 1, 8], [262, 3, 1, 1], [273, 4, 1, 8], [279, 4, 1, 1],
    [0x8298, 2, text.length, 200], [65000, 3, 1, 7],
  ];
  const head = Buffer.alloc(200);
  head.write('II*\0\x0a\0\0\0\x80', 'latin1');
  head.writeUInt16LE(tags.length, 10);
  for (const [index, [tag, type, count, value]] of tags.entries()) {
    head.set(
      new Uint8Array(Uint32Array.of(tag + type * 2 ** 16, count, value).buffer),
      12 + index * 12,
    );
  }
  return Buffer.concat([head, text]);
}

test('the copyright is found in a TIFF’s tags, and in XMP alone', async () => {
  const fromTiff = await sized(tiffWithNotice('© Inés Carrillo (Austin)'));
  const { exif, xmpAsString } = await sharp(await fromTiff('1024')).metadata();
  expect(String(exif)).toContain('Carrillo (Austin)\0');
  expect(xmpAsString).toContain('>© Inés Carrillo (Austin)<');

  const located = xmpAsString.replace('<dc:rights>', '<GPSLatitude>12,20N</GPSLatitude>$&');
  const fromPng = await sized(await patches().withXmp(located).png().toBuffer());
  expect((await sharp(await fromPng('1024')).metadata()).xmpAsString).toBe(xmpAsString);
});

test('even pure noise stays under 3 MB at 2048 px', async () => {
  const raw = { width: 2048, height: 2048, channels: 3 } as const;
  const noise = randomBytes(2048 * 2048 * 3).map((value) => (value & 1) * 255);
  const atUsualQuality = await sharp(noise, { raw }).jpeg({ quality: 85 }).toBuffer();
  expect(atUsualQuality.length).toBeGreaterThan(3_000_000);

  const copy = await (await sized(atUsualQuality))('2048');
  expect(copy.length).toBeLessThan(3_000_000);
  expect(await sharp(copy).metadata()).toMatchObject({ width: 2048, height: 2048 });
});

test('a damaged or oversized picture fails alone, with a reason', async () => {
  const whole = fixture('with-gps.jpg');
  const vast = await patches().png().toBuffer();
  vast.writeUInt32BE(16_000, 16);
  vast.writeUInt32BE(16_000, 20);
  vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
  const png = fixture('floor-plan-transparent.png');

  for (const content of [whole.subarray(0, 30_000), png.subarray(0, 20_000), vast, whole]) {
    await add(content);
  }
  await server.work();

  expect(await finals()).toMatchObject([
    { status: 'failed', failure: expect.stringContaining('damaged'), thumbnailUrl: null },
    { status: 'failed', failure: expect.stringContaining('damaged') },
    { status: 'failed', failure: expect.stringContaining('250 megapixels') },
    { status: 'ready', failure: null },
  ]);
});

function unmountFolder() {
  const folder = server.ctx.settings.STORAGE_DIR;
  renameSync(folder, `${folder}-away`);
  return () => renameSync(`${folder}-away`, folder);
}

function refuseWrites() {
  const put = jest.spyOn(server.ctx.storage, 'put').mockRejectedValue(new Error('No space'));
  return () => put.mockRestore();
}

test.each([
  ['read', unmountFolder],
  ['written', refuseWrites],
])('storage that cannot be %s is waited for', async (_, beginOutage) => {
  await add();
  server.ctx.log.silent = true;
  const endOutage = beginOutage();
  for (let tries = 0; tries < 5; tries++) await server.work();
  expect(await finals()).toMatchObject([{ status: 'processing' }]);

  endOutage();
  await server.work();
  expect(await finals()).toMatchObject([{ status: 'ready' }]);
});

test.each([
  [1, 'ready'],
  [3, 'failed'],
])('a photo whose worker was killed %i times ends up %s', async (kills, status) => {
  const { id } = await add();
  for (let kill = 0; kill < kills; kill++) await openTry(inCompany(), id);
  await server.work();
  expect(await finals()).toMatchObject([{ status }]);
});

test('two workers on one photo leave one set of sizes', async () => {
  const { id, fileKey } = await add();
  const work = () => sizeFinal(inCompany(), id);
  await Promise.all([work(), work()]);
  await server.work();
  expect(await finals()).toMatchObject([{ status: 'ready' }]);
  expect(await objectsOf(server, studio.company.id, fileKey)).toHaveLength(4);
});

test('a photo deleted while it is being sized leaves nothing in storage', async () => {
  const { id, fileKey } = await add();
  const { put } = server.ctx.storage;
  let deleted: Promise<void>;
  jest.spyOn(server.ctx.storage, 'put').mockImplementation(async (...args) => {
    await (deleted ??= studio.owner
      .call('removeFinals', { id: jobId, fileIds: [id] })
      .then(server.work));
    await put(...args);
  });
  await sizeFinal(inCompany(), id);
  await server.work();
  expect(await objectsOf(server, studio.company.id, fileKey)).toEqual([]);
});

test('mail does not wait behind photos', async () => {
  await add();
  await server.work();
  await add();
  await studio.owner.call('publishFiles', { id: jobId });

  let whenMailed;
  jest.spyOn(server.ctx.mailer, 'send').mockImplementation(async () => {
    whenMailed = await finals();
  });
  await server.work();
  expect(whenMailed).toMatchObject([{ status: 'ready' }, { status: 'processing' }]);
});
