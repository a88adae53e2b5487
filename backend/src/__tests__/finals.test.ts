import { readFileSync } from 'node:fs';
import { MAX_FINALS } from '@dormer/domain';
import { sql } from 'kysely';
import sharp from 'sharp';
import { publishedJob } from '../../../test/support/delivery';
import { sentInvoice } from '../../../test/support/invoices';
import { addFinal, addSource, plainPhoto, videoOfBytes } from '../../../test/support/media';
import type { Studio } from '../../../test/support/studio';
import { getGallery } from '../services/jobGallery.service';
import { objectsOf } from './support/files';
import { eventually, refusalOf, testServer } from './support/server';

const server = testServer();

let studio: Studio;
let id: string;
beforeEach(async () => {
  studio = await server.studio();
  id = (await studio.book()).id;
});

const add = (name?: string, content?: Buffer) => addFinal(studio.owner, id, name, content);
const files = async () => (await studio.owner.call('getJob', { id })).files;
const codeOf = async (call: Promise<unknown>) => (await refusalOf(call)).code;
const mails = () => server.mail.to(studio.client.email, /gallery/);

async function addReady(...names: string[]) {
  for (const name of names) await add(name);
  await server.work();
  return files();
}

const giveTask = (editorId: string, jobId = id) =>
  studio.owner.call('createTask', { id: jobId, editorId, deadline: '2027-06-09T12:00:00Z' });

test('a final’s type is read from its bytes, whatever it is called', async () => {
  const large = sharp(await plainPhoto({ width: 900, height: 900 }));
  const finals = [
    await add('a.jpg', videoOfBytes(100)),
    await add('b.jpg', Buffer.from('%PDF-1.7\n')),
    await add('c.html', await large.tiff({ compression: 'none' }).toBuffer()),
  ];
  const served = async ({ kind, downloadUrl }) => [
    kind,
    (await fetch(downloadUrl, { method: 'HEAD' })).headers.get('Content-Type'),
  ];
  expect(await Promise.all(finals.map(served))).toEqual([
    ['video', 'video/mp4'],
    ['document', 'application/pdf'],
    ['photo', 'image/tiff'],
  ]);
  expect(await codeOf(add('d.jpg', Buffer.from('<svg onload="alert(1)"/>')))).toBe(
    'UNSUPPORTED_FILE',
  );
});

test('a HEIC final is told to be a JPEG, and can still be a source', async () => {
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  const fileKey = await studio.owner.upload('IMG_1.jpg', heic);
  const { message } = await refusalOf(studio.owner.call('addFinal', { id, fileKey }));
  expect(message).toContain('Export it as JPEG');
  expect(await studio.owner.call('addSource', { id, fileKey })).toMatchObject({
    name: 'IMG_1.jpg',
  });
});

test('a video is measured upright, and one that cannot be measured is still delivered', async () => {
  await add('upright.mp4', readFileSync('test/fixtures/videos/upright.mp4'));
  await add('odd.mp4', videoOfBytes(100_000));
  await server.work();
  expect(await files()).toMatchObject([
    { status: 'ready', width: 90, height: 160, seconds: 2 },
    { status: 'ready', width: null },
  ]);
});

test('an editor uploads to, and deletes from, only their own edits', async () => {
  const other = await studio.hire('editor', 'Lee Park');
  const [own, theirs] = [await giveTask(studio.editor.id), await giveTask(studio.owner.id)];
  const elsewhere = await giveTask(studio.editor.id, (await studio.book()).id);
  const upload = (person, taskId?: string) => addFinal(person, id, 'a.jpg', undefined, taskId);
  const remove = (person, file) => person.call('removeFinals', { id, fileIds: [file.id] });

  expect(await codeOf(upload(other))).toBe('NOT_ALLOWED');
  expect(await codeOf(upload(studio.editor, theirs.id))).toBe('NOT_ALLOWED');
  expect(await codeOf(upload(studio.editor, elsewhere.id))).toBe('NOT_FOUND');
  const [kept, wrong] = [await upload(studio.editor, own.id), await upload(studio.editor)];
  expect(wrong.editTaskId).toBe(own.id);

  await server.work();
  await studio.owner.call('publishFiles', { id, fileIds: [kept.id] });
  expect(await codeOf(remove(other, wrong))).toBe('NOT_ALLOWED');
  expect(await codeOf(remove(studio.editor, kept))).toBe('NOT_ALLOWED');
  await remove(studio.editor, wrong);
  await server.work();
  expect(await files()).toMatchObject([{ id: kept.id }]);
  expect(await objectsOf(server, studio.company.id, wrong.fileKey)).toEqual([]);
  expect((await fetch(wrong.downloadUrl)).status).toBe(404);
});

test('only what is ready is published, and never a source or another job’s file', async () => {
  await add('broken.jpg', (await plainPhoto()).subarray(0, 100));
  expect(await codeOf(studio.owner.call('publishFiles', { id }))).toBe('NOTHING_TO_PUBLISH');
  const [, ready] = await addReady('ready.jpg');
  await add('processing.jpg');

  for (const stray of [
    await addSource(studio.owner, id),
    await addFinal(studio.owner, (await studio.book()).id),
  ]) {
    const fileIds = [ready.id, stray.id];
    expect(await codeOf(studio.owner.call('publishFiles', { id, fileIds }))).toBe('NOT_FOUND');
  }
  expect(await studio.owner.call('publishFiles', { id })).toEqual({
    published: 1,
    notReady: 2,
    mailed: true,
  });
  expect((await files()).map(({ published }) => published)).toEqual([false, true, false]);
});

test('publishing e-mails the client once, unless the owner asks for another', async () => {
  const ready = await addReady('a.jpg', 'b.jpg');
  await Promise.all(
    ready.map((file) => studio.owner.call('publishFiles', { id, fileIds: [file.id] })),
  );
  await studio.owner.call('unpublishFiles', { id });
  expect((await files()).some(({ published }) => published)).toBe(false);
  expect(await codeOf(studio.owner.call('mailGallery', { id }))).toBe('NOTHING_PUBLISHED');
  await studio.owner.call('publishFiles', { id });
  await server.work();
  expect(mails()).toMatchObject([
    { text: expect.stringContaining(`/p/${studio.company.portalSlug}/jobs/${id}`) },
  ]);

  await studio.owner.call('mailGallery', { id });
  await server.work();
  expect(mails()).toHaveLength(2);
});

test('the gallery keeps its order, cover and tour links', async () => {
  const [a, b, c] = await addReady('a.jpg', 'b.jpg', 'c.jpg');
  const video = await add('d.mp4', videoOfBytes(100));
  const arrange = (changes) => studio.owner.call('arrangeGallery', { id, ...changes });
  const gallery = () => studio.editor.call('getJobGallery', { id });
  const tourLinks = [{ label: '3D tour', url: 'https://tours.example/1' }];

  await arrange({ tourLinks });
  await arrange({ order: [c.id, a.id, c.id] });
  expect((await files()).map(({ name }) => name[0]).join('')).toBe('cabd');
  expect(await gallery()).toMatchObject({ coverId: c.id, tourLinks });

  expect(await codeOf(arrange({ coverId: video.id }))).toBe('NOT_A_PICTURE');
  expect(await codeOf(arrange({ tourLinks: [{ label: 'x', url: 'javascript:alert(1)' }] }))).toBe(
    'INVALID_INPUT',
  );
  await arrange({ coverId: b.id });
  await studio.owner.call('publishFiles', { id, fileIds: [a.id] });
  expect(await gallery()).toMatchObject({ coverId: b.id, tourLinks });
  const forClient = await getGallery({ ...server.ctx, company: studio.company }, id, {
    publishedOnly: true,
  });
  expect(forClient).toMatchObject({ files: [{ id: a.id }], cover: { id: a.id } });

  await studio.owner.call('removeFinals', { id, fileIds: [b.id] });
  expect(await gallery()).toMatchObject({ coverId: c.id });
});

test('the team hears when a photo arrives and when it is ready, and the job stays as it was', async () => {
  const { updatedAt } = await studio.owner.call('getJob', { id });
  const { heard, socket } = await server.listen(studio.photographer);
  await addReady('a.jpg');
  const event = { type: 'file.updated', data: { jobId: id } };
  await eventually(() =>
    expect(heard.filter(({ type }) => type === event.type)).toEqual([event, event]),
  );
  socket.close();
  expect(await studio.owner.call('getJob', { id })).toMatchObject({ updatedAt });
});

test('a full gallery takes no more', async () => {
  await sql`WITH made AS (
      INSERT INTO uploads (company_id, member_id, name, content_type, bytes, touched_at)
      SELECT ${studio.company.id}, ${studio.owner.id}, 'a.jpg', '', 1, now()
      FROM generate_series(1, ${MAX_FINALS}) RETURNING *)
    INSERT INTO media_files (company_id, job_id, file_key, name, kind, bytes, position)
    SELECT company_id, ${id}, id, name, 'photo', bytes, 1 FROM made`.execute(server.ctx.db);
  expect(await codeOf(add())).toBe('TOO_MANY_FILES');
});

test('only an owner or the job’s photographer adds or deletes its sources', async () => {
  const other = await studio.hire('photographer', 'Sam Ortiz');
  expect(await codeOf(addSource(other, id))).toBe('NOT_ALLOWED');
  const source = await addSource(studio.photographer, id);
  expect(await codeOf(other.call('removeSource', source))).toBe('NOT_ALLOWED');
  expect((await other.call('listSources', { id })).items).toEqual([
    { ...source, downloadUrl: expect.any(String) },
  ]);

  await studio.photographer.call('removeSource', source);
  await server.work();
  expect((await other.call('listSources', { id })).items).toEqual([]);
  expect(await objectsOf(server, studio.company.id, source.fileKey)).toEqual([]);
});

test('tour links are held with the downloads', async () => {
  const { id } = await publishedJob(studio, server.work, undefined, { holdDownloads: true });
  const tourLinks = [{ label: '3D tour', url: 'https://example.com/show/a1' }];
  await studio.owner.call('arrangeGallery', { id, tourLinks });
  const invoice = await sentInvoice(studio, { id });
  const shown = async () => (await studio.client.call('getPortalJob', { id })).tourLinks;

  expect(await shown()).toEqual([]);
  await studio.owner.call('markInvoicePaid', { id: invoice.id });
  expect(await shown()).toEqual(tourLinks);
});
