import { publishedJob } from '../../../test/support/delivery';
import { assignEdit } from '../../../test/support/edits';
import { sentInvoice } from '../../../test/support/invoices';
import { importFile } from '../../../test/support/spreadsheets';
import type { Studio } from '../../../test/support/studio';
import { at, orderOf } from './support/booking';
import { refusalOf, testServer } from './support/server';

const server = testServer();
let studio: Studio;
beforeEach(async () => void (studio = await server.studio()));

async function act(call, { id }, input) {
  const { updatedAt } = await studio.owner.call('getJob', { id });
  await studio.owner.call(call, { id, updatedAt, ...input });
}
const change = (job, changes) => act('updateJob', job, changes);
const move = (job, to) => act('moveJob', job, { to });

async function subjectsFor({ email }) {
  await server.work();
  return server.mail
    .to(email)
    .map(({ subject }) => subject)
    .reverse();
}
const titlesFor = async ({ call }) =>
  (await call('listNotifications')).items.map(({ title }) => title).reverse();

test('the client’s calendar follows what the team does to a coming shoot', async () => {
  const job = await studio.book({ accessNotes: 'Lockbox 4417' });
  await change(job, { startAt: at('14:00') });
  await change(job, { photographerId: null, accessNotes: 'Lockbox 9' });
  await change(job, { address: '9 Elm St' });
  for (const to of ['cancelled', 'pending', 'shot', 'pending']) await move(job, to);

  expect(await subjectsFor(studio.client)).toEqual([
    'Shoot booked: 1 Oak St',
    'Shoot rescheduled: 1 Oak St',
    'Shoot updated: 9 Elm St',
    'Shoot cancelled: 9 Elm St',
    'Shoot booked: 9 Elm St',
  ]);
  const [restored, cancelled, updated, rescheduled] = server.mail
    .to(studio.client.email)
    .map(({ text, attachments }) => text + attachments[0].content);
  expect(rescheduled).toMatch(/When: .*Jun 15.*\n\(was .*Jun 3/);
  expect(updated).toContain('Where: 9 Elm St\n(was 1 Oak St)');
  expect(cancelled).toMatch(/SEQUENCE:3\s.*STATUS:CANCELLED/s);
  expect(cancelled).not.toContain('You can reschedule');
  expect(restored).toMatch(/SEQUENCE:4\s.*DTSTART:20270615T180000Z.*STATUS:CONFIRMED/s);
  expect(restored).not.toContain('Lockbox');
});

test('the photographer hears of a new time or address, once for each change', async () => {
  const job = await studio.book();
  await change(job, { address: '9 Elm St' });
  await change(job, { sqft: 900 });
  await change(job, { address: '3 Ash St', startAt: at('14:00') });
  for (const to of ['cancelled', 'pending']) await move(job, to);
  expect(await subjectsFor(studio.photographer)).toEqual([
    'New shoot for you',
    'Shoot address changed',
    'Shoot moved',
    'Shoot cancelled',
    'Shoot back on your schedule',
  ]);
  const { items } = await studio.photographer.call('listNotifications');
  expect(items[3].body).toMatch(/^9 Elm St.*\(was 1 Oak St\)$/);
  expect(items[2].body).toMatch(/^3 Ash St.*Jun 15.*\(was 9 Elm St.*Jun 3/);
});

test('an owner who is the photographer hears once of each thing that the client does', async () => {
  const { owner, client, photographer } = studio;
  await owner.call('updateAvailability', { id: photographer.id, takesBookings: false });
  const { id } = await client.call('confirmBooking', orderOf(studio));
  await client.call('rescheduleOwnJob', { id, startAt: at('14:00') });
  await client.call('cancelOwnJob', { id });

  const titles = ['booked', 'rescheduled', 'cancelled'].map((did) => `Mara Quinn ${did} a shoot`);
  expect(await subjectsFor(owner)).toEqual(titles);
  expect((await owner.call('listNotifications')).items).toMatchObject([
    { kind: 'cancellation', body: expect.stringContaining('Off your schedule') },
    { kind: 'booking', body: expect.stringMatching(/2:00.PM \(was .*10:00.AM\)/) },
    { kind: 'booking', body: expect.stringContaining('Yours to shoot') },
  ]);
});

test('the client hears nothing of a past shoot or an imported one', async () => {
  const { owner, client } = studio;
  await studio.book({ startAt: at('10:00', '2027-05-20') });
  await importFile(owner, `Name,Email,Address,Date\nMara,${client.email},3 Elm St,2027-07-01`);
  const [imported, past] = (await owner.call('listJobs')).items;

  await change(imported, { startAt: at('14:00') });
  await change(past, { startAt: at('11:00', '2027-05-20') });
  for (const job of [imported, past]) await move(job, 'cancelled');
  expect(await subjectsFor(client)).toEqual([]);
});

test('a job given to another client leaves the first no way in, and tells each their part', async () => {
  const { owner, client } = studio;
  const tobin = await studio.addClient('Tobin Vale');
  const { id } = await publishedJob(studio, server.work);
  const share = await client.call('shareOwnGallery', { id, branded: true });
  const addresses = [
    (await client.call('getPortalJob', { id })).files[0].downloads.original,
    (await client.call('prepareDownload', { id, size: '1024' })).url,
    share.url.replace('/p/_gallery', '/api/v1/galleries'),
  ];
  const statuses = () =>
    Promise.all(addresses.map(async (url) => (await fetch(url, { method: 'HEAD' })).status));
  expect(await statuses()).toEqual([200, 200, 200]);

  await change({ id }, { clientId: tobin.id, address: '9 Elm St' });
  await owner.call('publishFiles', { id });

  expect(await statuses()).toEqual([404, 404, 404]);
  expect((await subjectsFor(client)).at(-1)).toBe('Shoot cancelled: 1 Oak St');
  expect(await subjectsFor(tobin)).toEqual([
    'Shoot booked: 9 Elm St',
    'Your gallery for 9 Elm St is ready',
  ]);
  expect(server.mail.to(tobin.email, /booked/)[0].text).not.toContain('Oak St');
});

test('a job keeps its client while they owe for it', async () => {
  const invoice = await sentInvoice(studio);
  const { id: clientId } = await studio.addClient('Tobin Vale');
  const handOver = async () => (await refusalOf(change({ id: invoice.jobId }, { clientId }))).code;

  expect(await handOver()).toBe('INVOICE_SENT');
  await studio.owner.call('voidInvoice', invoice);
  expect(await handOver()).toBe('ACCEPTED');
});

test('a cancellation reaches the job’s editor, and the owner if it leaves an invoice open', async () => {
  const { jobId: id } = await assignEdit(studio, server);
  await sentInvoice(studio, { id });
  await studio.client.call('cancelOwnJob', { id });
  await move({ id }, 'pending');

  expect(await titlesFor(studio.editor)).toEqual([
    'New edit for you',
    'Edit taken off your list',
    'Edit back on your list',
  ]);
  expect(await titlesFor(studio.owner)).toEqual([
    'Mara Quinn cancelled a shoot',
    'INV-0001 is for a cancelled job',
  ]);
});
