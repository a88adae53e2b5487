import fc from 'fast-check';
import { estimateDrive, zipCodeOf } from '../drive';
import { addMinutes } from '../instants';
import { planRoute, showLeg } from '../route';
import { mayHaveZipCodes } from '../../../zones';

const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
const point = fc.record({ lat: degrees(90), lng: degrees(180) });
const kmNorth = (km: number) =>
  estimateDrive({ lat: 30, lng: -97 }, { lat: 30 + km / 111.195, lng: -97 });

test('a drive is 1.4 times the straight line, at a speed that grows with its length', () => {
  expect([0, 2, 10, 30, 100].map(kmNorth)).toEqual([0, 6, 17, 35, 95]);
});

test('a longer drive never takes less time', () => {
  const km = fc.double({ min: 0, max: 3000, noNaN: true });
  fc.assert(fc.property(km, km, (near, more) => kmNorth(near) <= kmNorth(near + more)));
});

test('any two points are a whole number of minutes apart, the same both ways', () => {
  fc.assert(
    fc.property(point, point, (from, to) => {
      expect(Number.isInteger(estimateDrive(from, to))).toBe(true);
      expect(estimateDrive(from, to)).toBe(estimateDrive(to, from));
    }),
  );
  expect(estimateDrive({ lat: -17, lng: 179.99 }, { lat: -17, lng: -179.99 })).toBeLessThan(10);
});

test.each([
  ['12 Oak St, Austin, TX 78701', '78701'],
  ['12 Oak St Austin TX 78701-1234', '78701'],
  ['10001 Oak St, Holyoke,01040, USA', '01040'],
  ['12 Oak St, Austin, TX 78701 United States', '78701'],
  ['12 Oak St #4 78701 (rear house)', '78701'],
  ['10001 Oak St', undefined],
  ['Unit 4, 10001 US Highway 1', undefined],
  ['12 Oak St, Suite 10001', undefined],
  ['12 Oak St 787011', undefined],
])('the ZIP code of %s is %s', (address, zip) => expect(zipCodeOf(address)).toBe(zip));

test('a five-digit postcode abroad is not a ZIP code', () => {
  const zones = [
    'America/Chicago',
    'US/Eastern',
    'America/Puerto_Rico',
    'UTC',
    'Asia/Bangkok',
    'Europe/Berlin',
  ];
  expect(zones.filter(mayHaveZipCodes)).toEqual(zones.slice(0, 4));
});

test('each leg runs from the stop before, and an unknown one has no leave-by time', () => {
  const shoot = (lat: number | null, time: string) => {
    const startAt = `2027-06-01T${time}:00.000Z`;
    return { lat, lng: lat, startAt, endAt: addMinutes(startAt, 60) };
  };
  const drive = (from, to) => (from.lat && to.lat ? to.lat - from.lat : null);
  const shoots = [shoot(30, '09:00'), shoot(70, '10:30'), shoot(null, '13:00')];
  const legs = planRoute({ lat: 5, lng: 5 }, shoots, drive).map(({ leg }) => leg);

  expect(legs.map((leg) => [showLeg(leg, 'UTC'), leg.shortByMin])).toEqual([
    ['Leave by 8:35 AM, about 25 min drive', 0],
    ['Leave by 9:50 AM, about 40 min drive', 10],
    ['Drive time unknown', 0],
  ]);
  expect(planRoute(null, shoots, drive)[0].leg).toEqual({
    driveMin: null,
    leaveBy: null,
    shortByMin: 0,
  });
});
