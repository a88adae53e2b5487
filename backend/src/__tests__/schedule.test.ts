import { instantAt, MAX_TIME_OFF_ENTRIES } from '@dormer/domain';
import type { Studio } from '../../../test/support/studio';
import { refusalOf, testServer } from './support/server';

const server = testServer();
let studio: Studio;
beforeEach(async () => void (studio = await server.studio()));

const WEDNESDAY = '2027-06-09';
const at = (time: string, day = WEDNESDAY) => instantAt(day, time, 'America/New_York');
const week = (wednesday) => [null, null, null, wednesday, null, null, null];
const dayOff = ({ id }) => ({ memberId: id, firstDay: WEDNESDAY, lastDay: WEDNESDAY });

const crewSeenBy = async (person) => (await person.call('getScheduleDay', { day: WEDNESDAY })).crew;
const hoursSeenBy = async (person) =>
  (await person.call('listAvailability')).items.find(
    ({ memberId }) => memberId === studio.photographer.id,
  );
const warningsAt = async (startAt: string, draft = {}) => {
  const shoot = { photographerId: studio.photographer.id, startAt, durationMin: 60, ...draft };
  return (await studio.owner.call('checkSchedule', shoot)).warnings;
};

test('the month counts live shoots by the company’s days, for everyone or one photographer', async () => {
  const { owner, photographer, book } = studio;
  for (const day of ['2027-10-31', '2027-11-07', '2027-11-30'])
    await book({ startAt: at('23:30', day) });
  for (const day of ['2027-11-01', '2027-11-07', '2027-12-15'])
    await book({ startAt: at('00:00', day), photographerId: null });
  const { id, updatedAt } = await book({ startAt: at('10:00', '2027-11-15') });
  await owner.call('moveJob', { id, updatedAt, to: 'cancelled' });

  const counts = async (photographerId?: string) =>
    (await owner.call('getScheduleMonth', { day: '2027-11-20', photographerId })).days.map(
      Object.values,
    );
  expect(await counts()).toEqual([
    ['2027-10-31', 1],
    ['2027-11-01', 1],
    ['2027-11-07', 2],
    ['2027-11-30', 1],
  ]);
  expect(await counts(photographer.id)).toEqual([
    ['2027-10-31', 1],
    ['2027-11-07', 1],
    ['2027-11-30', 1],
  ]);
});

test('the day has every shoot, but not other people’s access notes or drives from home', async () => {
  const { owner, photographer, book } = studio;
  await owner.call('updateMember', { id: owner.id, homeBase: { lat: 40.6, lng: -74 } });
  const owners = { photographerId: owner.id, lng: -74, accessNotes: 'Lockbox 4471' };
  await book({ ...owners, startAt: at('09:00'), lat: 40.7 });
  await book({ ...owners, startAt: at('10:15'), lat: 40.9 });
  await book({ startAt: at('09:00'), photographerId: null });

  expect(await crewSeenBy(owner)).toMatchObject([
    { name: null, stops: [{ address: '3 Oak St' }] },
    {
      name: owner.name,
      stops: [{ leg: { driveMin: 18 } }, { leg: { driveMin: 29, shortByMin: 14 } }],
    },
    { name: photographer.name, hours: { startAt: at('08:00'), endAt: at('18:00') }, stops: [] },
  ]);
  const [, { stops }] = await crewSeenBy(photographer);
  expect(stops.map(({ leg }) => leg?.driveMin)).toEqual([undefined, 29]);
  expect(JSON.stringify(stops)).not.toContain('Lockbox');
});

test('the job form is warned when the crew cannot get from the job before, or to the next, in time', async () => {
  const job = await studio.book({ address: '1 Oak St', startAt: at('12:00'), lat: 40.7, lng: -74 });
  const far = { lat: 40.9, lng: -74 };
  expect(await warningsAt(at('13:15'), far)).toEqual([
    'The drive from 1 Oak St takes about 29 min, and this leaves only 15 min for it.',
  ]);
  expect(await warningsAt(at('11:00'), far)).toEqual([
    'The drive on to 1 Oak St takes about 29 min, and this leaves no time for it.',
  ]);
  expect(await warningsAt(at('13:29'), far)).toEqual([]);
  expect(await warningsAt(at('13:00'), { ...far, jobId: job.id })).toEqual([]);
  expect(await warningsAt(at('13:19'))).toEqual([expect.stringContaining('unknown')]);
  expect(await warningsAt(at('13:20'))).toEqual([]);
  expect(await warningsAt(at('12:30'))).toEqual([expect.stringMatching(/^Time clash: Pavel/)]);
});

test('every day is open until hours are set, and the job form is warned outside them', async () => {
  const { photographer } = studio;
  const { id } = photographer;
  expect(await hoursSeenBy(photographer)).toEqual({
    memberId: id,
    takesBookings: true,
    weeklyHours: Array(7).fill({ from: '08:00', to: '18:00' }),
    timeOff: [],
  });

  const weeklyHours = week({ from: '09:00', to: '13:00' });
  await photographer.call('updateAvailability', { id, weeklyHours });
  await photographer.call('updateAvailability', { id, takesBookings: false });
  await photographer.call('updateAvailability', { id });
  expect(await hoursSeenBy(photographer)).toMatchObject({ takesBookings: false, weeklyHours });
  expect(await warningsAt(at('12:00'))).toEqual([]);
  expect(await warningsAt(at('12:30'))).toEqual([
    'This is outside Pavel Reyes’s hours, 9:00 AM – 1:00 PM.',
  ]);
  expect(await warningsAt(at('10:00', '2027-06-10'))).toEqual([
    'Pavel Reyes does not work on that day of the week.',
  ]);
});

test('time off keeps booked shoots, tells the owner, and keeps its note from other crew', async () => {
  const { owner, photographer } = studio;
  await studio.book({ startAt: at('10:00') });
  const added = await photographer.call('addTimeOff', { ...dayOff(photographer), note: 'Surgery' });

  expect(added.bookedShoots).toBe(1);
  expect((await owner.call('listNotifications')).items).toMatchObject([
    { title: 'Time off for Pavel Reyes', body: 'Jun 9, 2027, with 1 shoot still booked' },
  ]);
  expect((await crewSeenBy(owner))[1]).toMatchObject({
    hours: null,
    hasTimeOff: true,
    stops: [{}],
  });
  expect(await warningsAt(at('15:00'))).toEqual(['Pavel Reyes has time off on that day.']);
  expect((await hoursSeenBy(owner)).timeOff[0].note).toBe('Surgery');
  const colleague = await studio.hire('photographer', 'Zoe Park');
  expect((await hoursSeenBy(colleague)).timeOff).toEqual([
    { id: added.id, ...dayOff(photographer) },
  ]);

  await photographer.call('removeTimeOff', { id: added.id });
  expect(await warningsAt(at('15:00'))).toEqual([]);
});

test('crew change only their own hours and time off', async () => {
  const { owner, photographer } = studio;
  const { id } = await owner.call('addTimeOff', dayOff(owner));
  for (const [name, input] of [
    ['updateAvailability', { id: owner.id, takesBookings: false }],
    ['addTimeOff', dayOff(owner)],
    ['removeTimeOff', { id }],
  ]) {
    expect((await refusalOf(photographer.call(name, input))).code).toBe('NOT_ALLOWED');
  }
});

test('spans that end before they start, and too many entries, are refused', async () => {
  const { owner, company } = studio;
  const faultsOf = async (name, input) =>
    Object.keys((await refusalOf(owner.call(name, input))).details.fields);
  const weeklyHours = week({ from: '13:00', to: '09:00' });
  expect(await faultsOf('updateAvailability', { id: owner.id, weeklyHours })).toEqual([
    'weeklyHours.3.to',
  ]);
  expect(await faultsOf('addTimeOff', { ...dayOff(owner), lastDay: '2027-06-08' })).toEqual([
    'lastDay',
  ]);

  const entries = Array(MAX_TIME_OFF_ENTRIES).fill({ ...dayOff(owner), companyId: company.id });
  await server.ctx.db.insertInto('timeOff').values(entries).execute();
  expect((await refusalOf(owner.call('addTimeOff', dayOff(owner)))).code).toBe('TOO_MUCH_TIME_OFF');
});
