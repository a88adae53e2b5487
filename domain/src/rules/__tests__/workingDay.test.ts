import fc from 'fast-check';
import { briefingDayAt } from '../briefing';
import { instantAt } from '../calendar';
import { timeZoneNames } from '../../../zones';
import { addDays, addMinutes } from '../instants';
import { workingSpan } from '../workingHours';

test('in every time zone, briefings are due from 07:00, on a quarter hour in UTC, until noon', () => {
  fc.assert(
    fc.property(fc.constantFrom(...timeZoneNames()), fc.nat(1500), (zone, days) => {
      const day = addDays('2027-01-01', days);
      const [seven, noon] = ['07:00', '12:00'].map((time) => instantAt(day, time, zone));
      const instants = [addMinutes(seven, -1), seven, addMinutes(noon, -1), noon];
      expect(instants.map((at) => briefingDayAt(at, zone))).toEqual([null, day, day, null]);
      expect(new Date(seven).getUTCMinutes() % 15).toBe(0);
    }),
  );
});

test('a working span follows the weekday, the wall clock and time off', () => {
  const weekends = { from: '09:00', to: '13:00' };
  const member = {
    weeklyHours: [weekends, null, null, null, null, null, weekends],
    timeOff: [{ firstDay: '2027-03-20', lastDay: '2027-03-21' }],
  };
  const starts = ['13', '14', '15', '20', '21', '27'].map((date) =>
    workingSpan(member, `2027-03-${date}`, 'America/New_York')?.startAt.slice(11, 16),
  );
  expect(starts).toEqual(['14:00', '13:00', undefined, undefined, undefined, '13:00']);
});
