import fc from 'fast-check';
import { ageUnpaid, evenPace, MAX_AMOUNT, neededPerMonth, trialDaysLeft } from '../..';

test('needed per month is the least that reaches the goal, and never below zero', () => {
  const amount = fc.nat(MAX_AMOUNT);
  fc.assert(
    fc.property(amount, amount, fc.integer({ min: 1, max: 12 }), (goal, paid, month) => {
      const needed = neededPerMonth(goal, paid, `2027-${String(month).padStart(2, '0')}-15`);
      const reaches = (monthly: number) => paid + monthly * (13 - month) >= goal;
      expect(reaches(needed)).toBe(true);
      expect(paid >= goal ? needed === 0 : !reaches(needed - 1)).toBe(true);
    }),
  );
});

test('an even pace ends on the goal, in a leap year too', () => {
  expect(['2028-01-01', '2028-12-31'].map((day) => evenPace(36_600, day))).toEqual([100, 36_600]);
});

test('an unpaid invoice is in exactly one age', () => {
  const dueDays = [
    '2027-06-30',
    '2027-06-29',
    '2027-05-31',
    '2027-05-30',
    '2027-05-01',
    '2027-04-30',
  ];
  const unpaid = dueDays.map((dueAt) => ({ dueAt, count: 1, total: 100 }));
  expect(ageUnpaid(unpaid, '2027-06-30')).toMatchObject({
    outstanding: { total: 600 },
    overdue: { total: 500 },
    ages: [{ count: 1 }, { count: 2 }, { count: 2 }, { count: 1 }],
  });
});

test('the trial counts down from 14 days, and its last hour is still a day', () => {
  const trial = { plan: 'trial' as const, trialEndsAt: '2027-06-15T12:00:30.000Z' };
  const times = ['2027-06-01T12:00:00Z', '2027-06-15T11:30:00Z', '2027-06-20T00:00:00Z'];
  expect(times.map((now) => trialDaysLeft(trial, now))).toEqual([14, 1, 0]);
});
