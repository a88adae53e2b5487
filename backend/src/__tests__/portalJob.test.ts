import { publishedJob } from '../../../test/support/delivery';
import { addFinal } from '../../../test/support/media';
import { at, DAY, jobsOf, orderOf, slotsOf, soloStudio } from './support/booking';
import { refusalOf, testServer } from './support/server';

const server = testServer();
let studio, client, job;
beforeEach(async () => {
  studio = await soloStudio(server);
  client = studio.client;
  job = await client.call('confirmBooking', orderOf(studio, { accessNotes: 'Gate 9' }));
});

async function latestEntry() {
  await server.work();
  const letter = server.mail.to(client.email).find(({ subject }) => !subject.includes('booked'));
  return String(letter.attachments[0].content).split('\r\n');
}

test('a client’s jobs are listed as upcoming and past, in a client’s words', async () => {
  const sooner = await studio.book();
  const shot = await studio.book({ startAt: at('10:00', '2027-05-20') });
  await studio.owner.call('moveJob', { ...shot, to: 'shot' });
  const dropped = await client.call('cancelOwnJob', await studio.book());
  await studio.book({ clientId: (await studio.addClient('Tobin Vale')).id });

  const list = (filter) => client.call('listOwnJobs', filter);
  expect((await list({ when: 'upcoming' })).items).toMatchObject([
    { id: sooner.id },
    { id: job.id },
  ]);
  expect((await list({ when: 'past' })).items).toMatchObject([
    { id: dropped.id, status: 'cancelled' },
    { id: shot.id, status: 'editing' },
  ]);
  const first = await list({ limit: 3 });
  expect(JSON.stringify(first)).not.toContain('Gate 9');
  expect((await list({ cursor: first.nextCursor })).items).toMatchObject([{ id: shot.id }]);
});

test('a job says that its photos are ready for as long as any is published', async () => {
  const statusAfter = async (call) => {
    await studio.owner.call(call, { id: job.id });
    return (await client.call('listOwnJobs')).items[0].status;
  };
  await addFinal(studio.owner, job.id);
  await server.work();
  expect([await statusAfter('publishFiles'), await statusAfter('unpublishFiles')]).toEqual([
    'ready',
    'booked',
  ]);
});

test('a listed job has its gallery’s cover, among the photos that are published', async () => {
  const { id, fileIds } = await publishedJob(studio, server.work);
  const covers = async () => (await client.call('listOwnJobs')).items.map((each) => each.coverUrl);
  const { files } = await client.call('getPortalJob', { id });

  await studio.owner.call('arrangeGallery', { id, coverId: fileIds[1] });
  expect(await covers()).toEqual([null, files[1].previews['1024']]);
  await studio.owner.call('unpublishFiles', { id, fileIds: [fileIds[1]] });
  expect(await covers()).toEqual([null, files[0].previews['1024']]);
});

test('a shoot moves over its own time, at its own price, and its calendar entry follows', async () => {
  await studio.owner.call('updateService', { id: studio.service.id, price: 1, active: false });
  const { days } = await client.call('listDaysToMoveTo', { id: job.id, from: DAY });
  expect(days[0].slots).toContain(at('10:30'));
  expect(await client.call('rescheduleOwnJob', { id: job.id, startAt: at('10:30') })).toMatchObject(
    {
      startAt: at('10:30'),
      durationMin: 60,
      quoteTotal: 20_000,
    },
  );
  expect(await latestEntry()).toEqual(
    expect.arrayContaining([`UID:${job.id}`, 'SEQUENCE:1', 'DTSTART:20270615T143000Z']),
  );
});

test('a move keeps the photographer if it can, and needs a free one', async () => {
  await studio.book({ startAt: at('14:00') });
  const move = (time) => client.call('rescheduleOwnJob', { id: job.id, startAt: at(time) });
  expect((await refusalOf(move('14:00'))).code).toBe('SLOT_TAKEN');
  await studio.owner.call('updateAvailability', { id: studio.owner.id, takesBookings: true });
  expect((await move('08:00')).photographerId).toBe(studio.photographer.id);
  expect((await move('14:00')).photographerId).toBe(studio.owner.id);
});

test('cancelling frees the slot, and tells the team and the client’s calendar', async () => {
  await client.call('cancelOwnJob', job);
  expect(await slotsOf(studio)).toContain(job.startAt);
  expect(await latestEntry()).toContain('STATUS:CANCELLED');
  const subjects = ({ email }) =>
    server.mail
      .to(email)
      .map(({ subject }) => subject)
      .join();
  expect(subjects(studio.owner)).toContain('Mara Quinn cancelled a shoot');
  expect(subjects(studio.photographer)).toContain('Shoot cancelled');
});

test.each([
  ['past the cut-off', () => server.setTime(at('10:01', '2027-06-14'))],
  ['once it is shot', () => studio.owner.call('moveJob', { ...job, to: 'shot' })],
])('a client cannot change a shoot %s', async (_, happen) => {
  expect(job.changeUntil).toBe(at('10:00', '2027-06-14'));
  await happen();
  const before = await jobsOf(studio);
  for (const call of ['cancelOwnJob', 'rescheduleOwnJob']) {
    const refusal = await refusalOf(
      client.call(call, { id: job.id, startAt: at('10:00', '2027-06-20') }),
    );
    expect(refusal.code).toBe('TOO_LATE_TO_CHANGE');
  }
  expect(await jobsOf(studio)).toEqual(before);
  expect((await client.call('listOwnJobs')).items[0].changeUntil).toBeNull();
});

describe('access notes', () => {
  const write = (accessNotes) => client.call('setOwnAccessNotes', { id: job.id, accessNotes });
  const seenBy = async ({ call }) => (await call('getPortalJob', { id: job.id })).accessNotes;
  const teamsJob = () => studio.owner.call('getJob', { id: job.id });
  const change = async (changes) =>
    studio.owner.call('updateJob', {
      id: job.id,
      updatedAt: (await teamsJob()).updatedAt,
      ...changes,
    });

  test('a client changes their own past the cut-off, and neither reads nor loses the team’s', async () => {
    await change({ accessNotes: 'Gate 9\nThe seller is rude' });
    expect(await seenBy(client)).toBe('Gate 9');
    server.setTime(at('09:00'));
    await write('Gate 7');

    expect(await seenBy(client)).toBe('Gate 7');
    expect((await teamsJob()).accessNotes).toBe(
      'The seller is rude\nLatest from the client: Gate 7',
    );
    expect((await studio.photographer.call('listNotifications')).items[0]).toMatchObject({
      title: 'Mara Quinn changed their access notes',
      body: '12 Oak St',
    });
    expect((await refusalOf(write('a'.repeat(2000)))).code).toBe('NOTES_FULL');
  });

  test('they are closed once the job is shot, and its next client does not see them', async () => {
    await studio.owner.call('moveJob', { ...job, to: 'shot' });
    expect((await refusalOf(write('Gate 7'))).code).toBe('TOO_LATE_TO_CHANGE');
    const next = await studio.addClient('Tobin Vale');
    await change({ clientId: next.id });
    expect(await seenBy(next)).toBeNull();
  });
});

test('a client changes their name, phone and brokerage, and nothing else', async () => {
  const details = { name: 'Mara Vale', phone: '512 555 0142', brokerage: 'Vale Realty' };
  await client.call('updateOwnClient', { ...details, email: 'a@example.com' });
  expect(await client.call('updateOwnClient', { brokerage: '' })).toMatchObject({
    ...details,
    brokerage: null,
    email: client.email,
  });
  expect(await jobsOf(studio)).toMatchObject([{ clientName: 'Mara Vale' }]);
});

test('the mail for a held gallery promises no download', async () => {
  await publishedJob(studio, server.work, undefined, { holdDownloads: true });
  await server.work();
  const { text } = server.mail.to(client.email).find(({ subject }) => subject.includes('gallery'));
  expect(text).toMatch(/has 2 photos.*You can preview.*Downloads open once the invoice is paid/s);
});
