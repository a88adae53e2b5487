import sharp from 'sharp';
import { isWatermarked, publishedJob } from '../../../test/support/delivery';
import { sentInvoice } from '../../../test/support/invoices';
import { addFinal, plainPhoto, videoOfBytes } from '../../../test/support/media';
import type { Studio } from '../../../test/support/studio';
import { download, unzip } from './support/files';
import { refusalOf, testServer, WITHOUT_MAIL } from './support/server';

const server = testServer(WITHOUT_MAIL);
let studio: Studio;
beforeEach(async () => void (studio = await server.studio()));

const PDF = Buffer.from('%PDF-1.7\n%%EOF\n');
const publish = (finals?, draft?) => publishedJob(studio, server.work, finals, draft);
const jobOf = (id: string) => studio.client.call('getPortalJob', { id });
const prepare = async (choice) =>
  (await studio.client.call('prepareDownload', { size: 'original', ...choice })).url;

async function fetchFile(url: string, headers = {}) {
  const response = await fetch(url, { headers });
  return {
    status: response.status,
    etag: response.headers.get('ETag'),
    name: /filename="(.*?)"/.exec(response.headers.get('Content-Disposition'))?.[1],
    content: Buffer.from(await response.arrayBuffer()),
  };
}
const namesIn = async (url: string) => (await unzip(await download(url))).map(({ name }) => name);
const statusesOf = async (urls: string[]) =>
  new Set(await Promise.all(urls.map(async (url) => (await fetchFile(url)).status)));
const addressesOf = ({ previews, downloads }): string[] =>
  [previews, downloads].flatMap((each) => Object.values(each ?? {}));

async function share(id: string, branded: boolean) {
  const link = await studio.client.call('shareOwnGallery', { id, branded });
  const token = link.url.split('/p/_gallery/')[1];
  return {
    ...link,
    gallery: () => server.anyone.call('getSharedGallery', { token }),
    archiveUrl: async () =>
      (await server.anyone.call('prepareSharedDownload', { token, size: 'original' })).url,
  };
}

describe('a client’s downloads', () => {
  test('only published files are listed, and each comes in three sizes under its own name', async () => {
    const original = await plainPhoto({ width: 3000, height: 2000 });
    const { id } = await publish([['07-kitchen.jpg', original]]);
    await addFinal(studio.owner, id, 'unpublished.jpg');
    await server.work();

    const { files, coverId } = await jobOf(id);
    expect(files).toMatchObject([{ id: coverId, name: '07-kitchen.jpg' }]);
    const saved = await fetchFile(files[0].downloads.original);
    expect([saved.name, saved.content.equals(original)]).toEqual(['07-kitchen.jpg', true]);
    for (const size of [2048, 1024]) {
      const { content } = await fetchFile(files[0].downloads[size]);
      expect((await sharp(content).metadata()).width).toBe(size);
    }
    expect(await namesIn(await prepare({ id }))).toEqual(['07-kitchen.jpg']);
  });

  test('an archive keeps the whole address, and numbers namesakes in gallery order', async () => {
    const { id, fileIds } = await publish(
      [['front.jpg'], ['front.jpg'], ['front.jpg'], ['yard.jpg']],
      { address: '12 St. Sample Rd. Apt. 4' },
    );
    await studio.owner.call('arrangeGallery', { id, order: [fileIds[3]] });

    const url = await prepare({ id });
    expect((await fetchFile(url)).name).toBe('12 St. Sample Rd. Apt. 4.zip');
    expect(await namesIn(url)).toEqual([
      '01-yard.jpg',
      '02-front.jpg',
      '03-front.jpg',
      '04-front.jpg',
    ]);
    expect(await namesIn(await prepare({ id, fileIds: fileIds.slice(2) }))).toEqual([
      '01-yard.jpg',
      '02-front.jpg',
    ]);
  });

  test('a selection never turns into other files', async () => {
    const { id, fileIds } = await publish([['a.jpg'], ['b.jpg'], ['c.jpg']]);
    const url = await prepare({ id, fileIds: fileIds.slice(0, 2) });
    await studio.owner.call('arrangeGallery', { id, order: fileIds.toReversed() });
    expect((await fetchFile(url)).status).toBe(404);

    const other = await publish();
    expect((await refusalOf(prepare({ id, fileIds: [other.fileIds[0]] }))).code).toBe('NOT_FOUND');
  });

  test('unpublishing ends every address already given out', async () => {
    const { id } = await publish();
    const link = await share(id, true);
    const files = [...(await jobOf(id)).files, ...(await link.gallery()).files];
    const urls = [...files.flatMap(addressesOf), await prepare({ id }), await link.archiveUrl()];
    expect(await statusesOf(urls)).toEqual(new Set([200]));

    await studio.owner.call('unpublishFiles', { id });
    expect(await statusesOf(urls)).toEqual(new Set([404]));
    expect((await refusalOf(link.gallery())).code).toBe('NOT_FOUND');
    expect((await jobOf(id)).files).toEqual([]);
  });
});

describe('share links', () => {
  test('a job has one link of each form, and revoking one ends its files too', async () => {
    const { id } = await publish();
    const [link, same, unbranded] = await Promise.all([true, true, false].map((b) => share(id, b)));
    expect(same.url).toBe(link.url);
    expect((await studio.owner.call('listShareLinks', { id })).items).toHaveLength(2);
    const urls = [...(await link.gallery()).files.flatMap(addressesOf), await link.archiveUrl()];

    await studio.owner.call('revokeShareLink', { id, linkId: link.id });
    expect(await statusesOf(urls)).toEqual(new Set([404]));
    expect((await refusalOf(link.gallery())).code).toBe('NOT_FOUND');
    expect((await unbranded.gallery()).files).toHaveLength(2);
    expect((await share(id, true)).url).not.toBe(link.url);
  });

  test('a link made while the job changes hands does not outlive the change', async () => {
    const clientId = (await studio.addClient('Tobin Vale')).id;
    for (let count = 0; count < 5; count++) {
      const { id, updatedAt } = await studio.book();
      const handOver = studio.owner.call('updateJob', { id, updatedAt, clientId });
      while ((await refusalOf(share(id, true))).code === 'ACCEPTED');
      await handOver;
      expect((await studio.owner.call('listShareLinks', { id })).items).toEqual([]);
    }
  });

  test('a link serves no other job’s file', async () => {
    const [mine, other] = [await publish(), await publish()];
    const [file] = (await (await share(mine.id, true)).gallery()).files;
    const url = file.downloads.original.replace(file.id, other.fileIds[0]);
    expect((await fetchFile(url)).status).toBe(404);
  });

  test('an unbranded link names the company and the agent nowhere', async () => {
    const { id } = await publish([['GableMedia-01.jpg'], ['Mara Quinn flyer.pdf', PDF]]);
    const tourLinks = [
      { label: '3D tour', url: 'https://example.com/show/a1' },
      { label: 'Walk through', url: 'https://gablemedia.example.com/a1' },
    ];
    await studio.owner.call('arrangeGallery', { id, tourLinks });
    expect(await (await share(id, true)).gallery()).toMatchObject({
      tourLinks,
      branding: { company: { name: 'Gable Media' }, agent: { name: 'Mara Quinn' } },
    });

    const link = await share(id, false);
    const gallery = await link.gallery();
    expect(JSON.stringify(gallery)).not.toMatch(new RegExp(`gable|mara|${studio.company.id}`, 'i'));
    expect(gallery.tourLinks).toEqual([tourLinks[0]]);
    expect((await fetchFile(gallery.files[0].downloads.original)).name).toBe('photo.jpg');
    expect(await namesIn(await link.archiveUrl())).toEqual(['01-photo.jpg']);
  });
});

describe('downloads held until paid', () => {
  const hold = () =>
    studio.owner.call('updateCompany', { holdDownloads: true, paymentInstructions: 'By cheque' });

  test('no address serves a clean file, however early it was given out', async () => {
    const photo = await plainPhoto({ width: 3000, height: 2000 });
    const { id } = await publish([
      ['a.jpg', photo],
      ['tour.mp4', videoOfBytes(500)],
      ['plan.pdf', PDF],
    ]);
    const link = await share(id, true);
    const files = [...(await jobOf(id)).files, ...(await link.gallery()).files];
    const archives = [await prepare({ id }), await link.archiveUrl()];
    const { etag } = await fetchFile(files[0].previews['1024']);
    await hold();

    const previews = files.flatMap((file) =>
      file.kind === 'photo' ? Object.values(file.previews) : [],
    );
    for (const url of previews) {
      const { content } = await fetchFile(url, {
        'If-None-Match': etag,
        'Cache-Control': 'max-age=0',
      });
      expect(await isWatermarked(content)).toBe(true);
      expect((await sharp(content).metadata()).width).toBeLessThanOrEqual(1024);
    }
    const others = files.flatMap(addressesOf).filter((url) => !previews.includes(url));
    expect(await statusesOf([...others, ...archives])).toEqual(new Set([422]));
    expect((await refusalOf(prepare({ id }))).code).toBe('DOWNLOADS_HELD');

    const asOriginal = previews.at(-1).replace(/\w+$/, 'original?held=false');
    expect(await isWatermarked(await download(asOriginal))).toBe(true);
  });

  test('the pay link comes with the invoice, and paying opens the downloads', async () => {
    await hold();
    const { id } = await publish();
    expect(await jobOf(id)).toMatchObject({
      hold: { payUrl: null },
      files: [{ downloads: null }, {}],
    });

    const invoice = await sentInvoice(studio, { id });
    const payUrl = `${server.origin}/p/${studio.company.portalSlug}/invoices/${invoice.id}`;
    expect((await jobOf(id)).hold).toEqual({ payUrl });
    expect((await (await share(id, true)).gallery()).hold).toEqual({ payUrl: null });
    expect((await (await share(id, false)).gallery()).hold).toEqual({ payUrl: null });

    await studio.owner.call('markInvoicePaid', { id: invoice.id });
    const paid = await jobOf(id);
    expect(paid.hold).toBeNull();
    expect(await isWatermarked(await download(paid.files[0].downloads['1024']))).toBe(false);
  });
});

describe('revisions', () => {
  test('a change asked for on a photo is an unassigned edit, due in two days', async () => {
    const { id, fileIds } = await publish();
    await studio.client.call('askForRevision', {
      id,
      fileId: fileIds[1],
      notes: 'Remove the bins',
    });
    expect((await studio.owner.call('getJob', { id })).editTasks).toMatchObject([
      { editorId: null, notes: 'Remove the bins', deadline: '2027-06-03T12:00:00.000Z' },
    ]);
    expect((await jobOf(id)).revisingFileIds).toEqual([fileIds[1]]);

    await studio.owner.call('removeFinals', { id, fileIds });
    expect((await studio.owner.call('getJob', { id })).editTasks).toMatchObject([
      { state: 'unassigned', revisionFileId: null, revisionFileName: 'kitchen.jpg' },
    ]);
  });

  test('more wishes join the open request until it is full, and the client reads only their own', async () => {
    const { id, fileIds } = await publish();
    const ask = (notes) => studio.client.call('askForRevision', { id, fileId: fileIds[0], notes });
    const tasks = async () => (await studio.owner.call('getJob', { id })).editTasks;
    await ask('No bins');
    await studio.owner.call('updateTask', { id: (await tasks())[0].id, notes: 'Fussy. No bins' });
    await ask('A bluer sky');

    expect(await tasks()).toMatchObject([{ notes: 'Fussy. No bins\nA bluer sky' }]);
    expect((await jobOf(id)).revisionNotes).toEqual({ [fileIds[0]]: 'No bins\nA bluer sky' });
    expect((await studio.owner.call('listNotifications')).items.slice(0, 2)).toMatchObject([
      { title: 'A client added to their request' },
      { title: 'A client asked for a change' },
    ]);
    for (let count = 0; count < 3; count++) await ask('a'.repeat(1000));
    expect((await refusalOf(ask('a'.repeat(1000)))).code).toBe('NOTES_FULL');
  });

  test('a change needs words, and a photo that the client can see', async () => {
    const { id, fileIds } = await publish([['a.jpg'], ['b.jpg'], ['plan.pdf', PDF]]);
    const ask = (fileId, notes) =>
      refusalOf(studio.client.call('askForRevision', { id, fileId, notes }));
    await studio.owner.call('unpublishFiles', { id, fileIds: [fileIds[0]] });
    expect((await ask(fileIds[0], 'Brighter')).code).toBe('NOT_FOUND');
    expect((await ask(fileIds[2], 'Brighter')).code).toBe('NOT_A_PICTURE');
    expect((await ask(fileIds[1], ' ')).code).toBe('INVALID_INPUT');
  });
});

test('a photo is deleted while a change to it is asked for and another is removed', async () => {
  const { owner, client } = studio;
  const { id, fileIds } = await publishedJob(studio, server.work, Array(6).fill(['front.jpg']));
  for (const fileId of fileIds) {
    const wish = { id, fileId, notes: 'A bluer sky' };
    await client.call('askForRevision', wish);
    const { editTasks } = await owner.call('getJob', { id });
    const replies = await Promise.all([
      owner.send('removeFinals', { id, fileIds: [fileId] }),
      owner.send(
        'removeTask',
        editTasks.find((task) => task.revisionFileId === fileId),
      ),
      client.send('askForRevision', wish),
    ]);
    expect(replies.map(({ status }) => status)).not.toContain(500);
  }
});
