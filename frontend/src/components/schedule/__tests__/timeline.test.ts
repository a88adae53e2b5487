import { addMinutes, startOfDay, timeOf } from '@dormer/domain';
import fc from 'fast-check';
import { HOUR_HEIGHT, sideBySide, timeAxis } from '../timeline';

const ZONE = 'America/New_York';

const shootsOn = (day: string) =>
  fc.array(fc.tuple(fc.nat(22 * 60), fc.integer({ min: 5, max: 600 }))).map((spans) =>
    spans
      .sort(([one], [other]) => one - other)
      .map(([start, length]) => {
        const startAt = addMinutes(startOfDay(day, ZONE), start);
        return { startAt, endAt: addMinutes(startAt, length) };
      }),
  );

test.each(['2027-03-14', '2027-06-01', '2027-11-07'])(
  'on %s, each shoot starts in the row of its hour',
  (day) => {
    fc.assert(
      fc.property(shootsOn(day), (shoots) => {
        const axis = timeAxis(day, ZONE, shoots);
        for (const shoot of shoots) {
          const { top, height } = axis.place(shoot);
          const row = axis.hours[Math.floor(top / HOUR_HEIGHT)];
          expect(timeOf(row, ZONE)).toBe(`${timeOf(shoot.startAt, ZONE).slice(0, 2)}:00`);
          expect(Math.round(top + height)).toBeLessThanOrEqual(axis.hours.length * HOUR_HEIGHT);
        }
      }),
    );
  },
);

test('no shoot is lost, or drawn over another', () => {
  fc.assert(
    fc.property(shootsOn('2027-06-01'), (shoots) => {
      const tracks = sideBySide(shoots);
      expect(tracks.flat()).toHaveLength(shoots.length);
      return tracks.every((track) =>
        track.slice(1).every(({ startAt }, index) => track[index].endAt <= startAt),
      );
    }),
  );
});
