import fc from 'fast-check';
import moment from 'moment-timezone';
import { dayOf, endOfDay, instantAt, showWhen, startOfDay } from '../..';
import { timeZoneNames } from '../../../zones';
import * as withData from '../../../zones/clock';
import * as inBrowser from '../../../zones/clock.web';

test('every instant lies within its own day, in every zone', () => {
  const instants = fc
    .date({ min: new Date('2026-01-01'), max: new Date('2029-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString());
  fc.assert(
    fc.property(instants, fc.constantFrom(...timeZoneNames()), (at, zone) => {
      const day = dayOf(at, zone);
      expect(startOfDay(day, zone) <= at && at < endOfDay(day, zone)).toBe(true);
    }),
    // Santiago's clocks skip midnight itself.
    { numRuns: 500, examples: [['2027-09-05T04:00:00.000Z', 'America/Santiago']] },
  );
});

test('around every change of the clocks, times are read and shown as moment-timezone does', () => {
  const quarters = fc.integer({ min: -8, max: 8 });
  fc.assert(
    fc.property(fc.constantFrom(...timeZoneNames()), fc.nat(), quarters, (zone, nth, away) => {
      const changes = moment.tz.zone(zone).untils.filter((at) => at > 6e11 && at < 2e12);
      const at = moment.tz((changes[nth % changes.length] ?? 1e12) + away * 900_000, zone);
      expect(showWhen(at.toISOString(), zone)).toBe(at.format('ddd, MMM D, h:mm A'));

      // Half an hour on, by the wall, may be a time that is skipped.
      const wall = at.utc(true).add(30, 'minutes').format('YYYY-MM-DDTHH:mm');
      const [day, time] = wall.split('T');
      expect(instantAt(day, time, zone)).toBe(moment.tz(wall, zone).toISOString());
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['America/New_York', '2027-03-14T06:59:59Z', 'EST'],
  ['America/New_York', '2027-03-14T07:00:00Z', 'EDT'],
  ['America/St_Johns', '2027-01-01T00:00:00Z', '-3:30'],
  ['Asia/Kathmandu', '2027-01-01T00:00:00Z', '+5:45'],
  ['Europe/London', '2027-01-01T00:00:00Z', 'GMT'],
  ['UTC', '2027-01-01T00:00:00Z', 'UTC'],
])('a browser agrees with the server about %s at %s', (zone, instant, abbreviation) => {
  const at = Date.parse(instant);
  expect(inBrowser.zoneOffset(at, zone)).toBeCloseTo(withData.zoneOffset(at, zone));
  expect(inBrowser.zoneAbbreviation(at, zone)).toBe(abbreviation);
});
