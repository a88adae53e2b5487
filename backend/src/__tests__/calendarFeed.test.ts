import fc from 'fast-check';
import type { Studio } from '../../../test/support/studio';
import { shootCalendar } from '../documents/shootCalendar';
import { testServer } from './support/server';

const server = testServer();
let studio: Studio;
beforeEach(async () => void (studio = await server.studio()));

const feedOf = async (person: Studio['owner']) => (await person.call('createCalendarFeed')).url;

async function read(url: string) {
  const response = await fetch(url);
  const lines = (await response.text()).replaceAll('\r\n ', '').split('\r\n');
  const values = (name: string) =>
    lines.filter((line) => line.startsWith(`${name}:`)).map((line) => line.slice(name.length + 1));
  return { status: response.status, type: response.headers.get('Content-Type'), lines, values };
}

test('a photographer’s feed has their live shoots and an owner’s everyone’s, without access notes', async () => {
  const { owner, photographer, book } = studio;
  const job = await book({ startAt: '2027-06-09T10:00:00-04:00', accessNotes: 'Lockbox 4471' });
  await book({ photographerId: null });
  const { id, updatedAt } = await book();
  await owner.call('moveJob', { id, updatedAt, to: 'cancelled' });

  const own = await read(await feedOf(photographer));
  expect(own.type).toBe('text/calendar; charset=utf-8');
  expect(['UID', 'SUMMARY', 'DTSTART', 'DTEND'].flatMap(own.values)).toEqual([
    job.id,
    'Shoot: 1 Oak St',
    '20270609T140000Z',
    '20270609T150000Z',
  ]);
  const all = await read(await feedOf(owner));
  expect(all.values('SUMMARY')).toEqual(['No photographer: 2 Oak St', 'Pavel Reyes: 1 Oak St']);
  expect([...own.lines, ...all.lines].join()).not.toMatch(/Lockbox|\$/);
});

test('what people typed stays text in a feed', async () => {
  await studio.owner.call('updateCompany', { name: 'Gable\r\nBEGIN:VEVENT' });
  await studio.book({ address: '1 Oak St; rear, left\r\nBEGIN:VEVENT' });
  const { values } = await read(await feedOf(studio.photographer));
  expect(values('BEGIN')).toEqual(['VCALENDAR', 'VEVENT']);
  expect(values('LOCATION')).toEqual([String.raw`1 Oak St\; rear\, left\nBEGIN:VEVENT`]);
});

test('long lines are folded to 75 bytes without breaking a character', async () => {
  const ctx = { ...server.ctx, company: studio.company, member: studio.owner };
  const job = await studio.book();
  const pieces = fc.constantFrom('a', 'é', '家', '🏠', 'Old Oak Street ');
  fc.assert(
    fc.property(fc.string({ unit: pieces, minLength: 1, size: 'large' }), (address) => {
      const text = Buffer.from(
        shootCalendar(ctx, [{ ...job, address, endAt: job.startAt }]),
      ).toString();
      expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
      expect(text.replaceAll('\r\n ', '')).toContain(`\r\nLOCATION:${address}\r\n`);
    }),
  );
});

test('a feed keeps its address until it is revoked, and that address never works again', async () => {
  const { photographer } = studio;
  expect(await photographer.call('getCalendarFeed')).toEqual({ url: null });
  const url = await feedOf(photographer);
  expect([await feedOf(photographer), (await photographer.call('getCalendarFeed')).url]).toEqual([
    url,
    url,
  ]);
  expect((await read(url.slice(0, -1))).status).toBe(404);

  await photographer.call('revokeCalendarFeed');
  expect((await read(await feedOf(photographer))).status).toBe(200);
  expect((await read(url)).status).toBe(404);
});

test('a feed does not come back with its member’s role', async () => {
  const { owner, photographer } = studio;
  const url = await feedOf(photographer);
  for (const role of ['editor', 'photographer'])
    await owner.call('updateMember', { id: photographer.id, role });
  expect((await read(url)).status).toBe(404);
});

test.each([
  ['removeMember', {}],
  ['updateMember', { role: 'editor' }],
])('a feed ends when its member no longer shoots: %s', async (name, changes) => {
  const url = await feedOf(studio.photographer);
  await studio.owner.call(name, { id: studio.photographer.id, ...changes });
  expect((await read(url)).status).toBe(404);
});
