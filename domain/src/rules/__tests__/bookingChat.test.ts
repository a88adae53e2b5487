import fc from 'fast-check';
import { addMinutes, matchWish, withoutPromises } from '../..';

const at = (time, date = 15) => `2027-06-${date}T${time}:00.000Z`;
const open = [at('08:00'), at('11:30'), at('12:00'), at('15:00'), at('09:00', 16)];

test.each([
  [{ day: '2027-06-15', time: 'afternoon' }, at('12:00'), [at('12:00'), at('15:00')]],
  [{ day: '2027-06-16' }, at('09:00', 16), [at('09:00', 16)]],
  [{ time: '09:00' }, at('09:00', 16), open],
  [{ day: '2027-06-15', time: '09:00' }, undefined, open],
])('the wish %j is granted %s', (wish, granted, offers) => {
  expect(matchWish(open, wish, 'UTC')).toEqual({ granted, offers });
});

test('whatever is wished for, only open slots come back', () => {
  const halfHours = Array.from({ length: 96 }, (_, index) => addMinutes(at('00:00'), index * 30));
  const wish = fc.record({
    day: fc.constantFrom(undefined, '2027-06-14', '2027-06-15', '2027-06-16'),
    time: fc.constantFrom(undefined, 'morning', 'afternoon', '03:00', '10:15'),
  });
  fc.assert(
    fc.property(fc.subarray(halfHours), wish, (slots, wished) => {
      const { granted, offers } = matchWish(slots, wished, 'Asia/Tokyo');
      expect(slots).toEqual(expect.arrayContaining(offers));
      expect([undefined, ...offers]).toContain(granted);
      expect(offers.length > 0).toBe(slots.length > 0);
    }),
  );
});

test.each([
  'That will be $1.',
  'It is ninety dollars.',
  'We can come at ３ AM.',
  'Your shoot is CONFIRMED!',
  'You are all set.',
  'The drone is free today.',
  'Pay at https://example.com',
])('the model may not say “%s”', (phrase) => expect(withoutPromises(phrase)).toBe(''));

test('the model may be friendly', () => {
  const phrase = 'Twilight is a lovely choice for a house with a pool.';
  expect(withoutPromises(phrase)).toBe(phrase);
});
