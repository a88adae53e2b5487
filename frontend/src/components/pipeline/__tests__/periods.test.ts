import { periodNamed } from '../periods';

test.each([
  ['today', '2027-01-09', '2027-01-09', '2027-01-09'],
  ['this-week', '2027-01-09', '2027-01-03', '2027-01-09'],
  ['next-week', '2027-01-03', '2027-01-10', '2027-01-16'],
  ['this-month', '2028-02-29', '2028-02-01', '2028-02-29'],
  ['last-month', '2027-01-31', '2026-12-01', '2026-12-31'],
  ['2027-06-15', '2027-01-09', '2027-06-15', '2027-06-15'],
])('%s, on %s, runs from %s to %s', (name, today, from, to) => {
  expect(periodNamed(name, today)).toMatchObject({ from, to });
});

test('a name that is no period filters nothing', () => {
  expect(periodNamed('2027-13-45', '2027-01-09')).toBeUndefined();
});
