import fc from 'fast-check';
import { dayOf, endOfDay, startOfDay, timeZoneNames } from '../..';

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
