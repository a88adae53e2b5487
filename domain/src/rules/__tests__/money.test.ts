import fc from 'fast-check';
import { fromDecimalText, MAX_AMOUNT, showMoney, toDecimalText } from '../..';

test('any amount survives being shown and typed back', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT }),
      fc.constantFrom(0, 2, 3),
      (minor, decimals) => {
        expect(fromDecimalText(toDecimalText(minor, decimals), decimals)).toBe(minor);
        expect(fromDecimalText(showMoney(minor, 'USD').slice(1), 2)).toBe(minor);
      },
    ),
  );
});

test.each([
  ['1,250', 125_000],
  ['12,5', 1250],
  ['.5', 50],
  ['-20', -2000],
  ['1 250.', 125_000],
  ['1.005', null],
  ['1,2,3', null],
  ['-', null],
  ['ten', null],
])('typing %j dollars gives %j cents', (typed, cents) => {
  expect(fromDecimalText(typed, 2)).toBe(cents);
});

test('a currency shows its own decimals', () => {
  expect([showMoney(25_005, 'JPY'), showMoney(25_005, 'USD')]).toEqual(['¥25,005', '$250.05']);
});
