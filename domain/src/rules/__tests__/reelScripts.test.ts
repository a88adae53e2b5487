import fc from 'fast-check';
import { REEL_LENGTHS } from '../../schemas/reelScript.schema';
import { fitShots, reelAsText, reelFlags, runningTime } from '../reelScripts';

const fit = (seconds: number[], length: number) =>
  fitShots(
    seconds.map((each) => ({ seconds: each })),
    length,
  );

test('fitted shots are whole seconds that add up, and fitting them again changes nothing', () => {
  const seconds = fc.oneof(fc.nat(10), fc.double({ min: 0, max: 600, noNaN: true }));
  fc.assert(
    fc.property(
      fc.array(seconds, { minLength: 1, maxLength: 15, size: 'max' }),
      fc.constantFrom(...REEL_LENGTHS),
      (given, length) => {
        const shots = fit(given, length);
        expect(runningTime(shots)).toBe(length);
        expect(
          shots.filter((shot) => Number.isInteger(shot.seconds) && shot.seconds >= 1),
        ).toHaveLength(given.length);
        expect(fitShots(shots, length)).toEqual(shots);
      },
    ),
  );
});

test.each([
  [[5, 5, 5], 30, [10, 10, 10]],
  [[1, 1, 1], 15, [5, 5, 5]],
  [[10, 40, 10], 15, [3, 9, 3]],
  [[null, NaN, 4], 15, [1, 1, 13]],
])('%j seconds fitted to %d keep their rhythm', (given, length, expected) => {
  expect(fit(given, length).map(({ seconds }) => seconds)).toEqual(expected);
});

const script = {
  hook: 'No children, no noise',
  shots: [
    { shotType: 'Wide', subject: 'A deck perfect for couples', seconds: 9 },
    { shotType: 'Pan', subject: 'A tub perfect for couples', seconds: 6 },
  ],
};

test('a script’s flags come from its hook and its shots, once each', () => {
  expect(reelFlags(script)).toEqual(['No children', 'perfect for couples']);
});

test('a script copies as a hook and numbered lines', () => {
  expect(reelAsText(script).split('\n')).toEqual([
    'Hook: No children, no noise',
    '',
    '1. Wide (9 s): A deck perfect for couples',
    '2. Pan (6 s): A tub perfect for couples',
  ]);
});
