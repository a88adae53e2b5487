import fc from 'fast-check';
import { addMinutes, instantAt, openSlots, timeOf } from '../..';
import { awkwardDay } from '../../../../test/support/clockChanges';

const DAY = '2027-06-15';
const ZONE = 'America/New_York';
const company = { timeZone: ZONE, bookingNoticeHours: 0, defaultDriveMin: 20 };
const nowhere = { lat: null, lng: null };
/** A place on a straight road, `minutes` from its start. */
const mile = (minutes) => ({ lat: minutes, lng: 1 });
const order = (...ids) => ({ lines: ids.map((serviceId) => ({ serviceId })) });

const member = (memberId, changes = {}) => ({
  memberId,
  takesBookings: true,
  weeklyHours: Array(7).fill({ from: '08:00', to: '18:00' }),
  timeOff: [],
  homeBase: null,
  skippedServiceIds: [],
  ...changes,
});
const job = (photographerId, from, to, changes = {}) => ({
  ...nowhere,
  ...order('photos'),
  photographerId,
  startAt: instantAt(DAY, from, ZONE),
  endAt: instantAt(DAY, to, ZONE),
  ...changes,
});
const slotsFor = ({ wanted = {}, ...changes }) =>
  openSlots({
    day: DAY,
    now: '2027-06-01T12:00:00.000Z',
    company,
    crew: [member('ann')],
    jobs: [],
    driveTime: (from, to) => (from.lat && to.lat ? Math.abs(from.lat - to.lat) : null),
    wanted: { ...nowhere, ...order('photos'), durationMin: 60, ...wanted },
    ...changes,
  });
/** Who can take each time of day. */
const takers = (question) =>
  Object.fromEntries(
    slotsFor(question).map(({ startAt, photographerIds }) => [
      timeOf(startAt, ZONE),
      photographerIds,
    ]),
  );
const times = (question) => Object.keys(takers(question));

test('a slot leaves the drive from the job before and to the job after', () => {
  const jobs = [job('ann', '08:00', '10:00', mile(10)), job('ann', '14:00', '18:00', mile(85))];
  expect(times({ jobs, wanted: mile(40) })).toEqual(['10:30', '11:00', '11:30', '12:00']);
  expect(times({ jobs, wanted: mile(85) })).toEqual(['11:30', '12:00', '12:30', '13:00']);
  expect(times({ jobs })).toEqual(['10:30', '11:00', '11:30', '12:00', '12:30']);
});

test('a slot lies in the future, beyond the company’s notice', () => {
  const now = instantAt(DAY, '14:00', ZONE);
  expect(times({ now })[0]).toBe('14:30');
  expect(times({ now, company: { ...company, bookingNoticeHours: 3 } })).toEqual(['17:00']);
});

test('nobody is booked on time off, against their wish, or for a service that they skip', () => {
  const crew = [
    member('away', { timeOff: [{ firstDay: DAY, lastDay: DAY }] }),
    member('off', { takesBookings: false }),
    member('grounded', { skippedServiceIds: ['drone'] }),
    member('pilot'),
  ];
  expect(takers({ crew })['10:00']).toEqual(['grounded', 'pilot']);
  expect(takers({ crew, wanted: order('photos', 'drone') })['10:00']).toEqual(['pilot']);
});

test('the one with the least added driving comes first', () => {
  const crew = [
    member('far', { homeBase: mile(90) }),
    member('near', { homeBase: mile(45) }),
    member('passing', { homeBase: mile(1) }),
  ];
  const jobs = [
    job('passing', '08:00', '09:00', mile(10)),
    job('passing', '14:00', '15:00', mile(80)),
  ];
  const byTime = takers({ crew, jobs, wanted: mile(40) });
  expect(byTime['11:00']).toEqual(['passing', 'near', 'far']);
  expect(byTime['16:30']).toEqual(['near', 'passing', 'far']);
});

test('each unassigned job uses up one photographer for its time', () => {
  const crew = [member('ann'), member('bo')];
  const wanted = { durationMin: 180 };
  const [first, later] = [job(null, '10:00', '11:00'), job(null, '12:00', '13:00')];
  expect(times({ crew, wanted, jobs: [first, later] })).toContain('10:00');
  expect(times({ crew, wanted, jobs: [first, { ...first }] })).not.toContain('10:00');
  expect(times({ jobs: [job(null, '07:00', '09:00')] })[0]).toBe('09:30');
  expect(times({ crew, jobs: [job(null, '07:00', '09:00')] })[0]).toBe('08:00');
});

test('the only one who can do an unassigned job is kept free for it', () => {
  const crew = [member('pilot'), member('grounded', { skippedServiceIds: ['drone'] })];
  const jobs = [job(null, '10:00', '11:00', order('drone'))];
  expect(takers({ crew, jobs })['10:00']).toEqual(['grounded']);
  expect(times({ crew, jobs, wanted: order('drone') })).not.toContain('10:00');
});

test('in any zone, the slots are just the half hours that fit the wall clock, hours and jobs', () => {
  const quarters = (min, max) => fc.integer({ min, max }).map((count) => count * 15);
  const clock = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);
  const plan = fc.record({
    from: quarters(20, 48),
    to: quarters(49, 88),
    durationMin: quarters(1, 20),
    drive: fc.nat(45),
    busy: fc.array(fc.tuple(quarters(20, 80), quarters(1, 12)), { maxLength: 3 }),
    photographerId: fc.constantFrom('ann', null),
  });
  fc.assert(
    fc.property(
      awkwardDay,
      plan,
      ({ timeZone, day }, { from, to, durationMin, drive, busy, photographerId }) => {
        const slots = slotsFor({
          day,
          company: { ...company, timeZone, defaultDriveMin: drive },
          wanted: { durationMin },
          crew: [
            member('ann', { weeklyHours: Array(7).fill({ from: clock(from), to: clock(to) }) }),
          ],
          jobs: busy.map(([start, length]) => {
            const startAt = instantAt(day, clock(start), timeZone);
            return {
              ...nowhere,
              ...order(),
              photographerId,
              startAt,
              endAt: addMinutes(startAt, length),
            };
          }),
        });
        const fitting = Array.from({ length: 48 }, (_, index) => index * 30).filter(
          (at) =>
            at >= Math.max(from, 8 * 60) &&
            at + durationMin <= Math.min(to, 18 * 60) &&
            busy.every(
              ([start, length]) =>
                at >= start + length + drive || at + durationMin + drive <= start,
            ),
        );
        expect(
          slots.map(({ startAt }) => new Date(startAt).toLocaleString('sv-SE', { timeZone })),
        ).toEqual(fitting.map((at) => `${day} ${clock(at)}:00`));
      },
    ),
  );
});
