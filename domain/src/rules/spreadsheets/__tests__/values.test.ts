import fc from 'fast-check';
import { instantAt } from '../../calendar';
import { CURRENCIES, decimalsOf } from '../../money';
import { amountReader, decimalMarkOf } from '../amounts';
import { readRowClient } from '../clients';
import { dateOrderOf } from '../dates';
import { orderReader } from '../orders';

const setting = { currency: 'USD', timeZone: 'America/New_York', now: '2027-06-01T18:00:00.000Z' };
const orderWith = (fields) =>
  orderReader(setting, 'mdy', '.')({ address: ['1 Oak St'], date: ['2026-07-15'], ...fields });

describe('dates', () => {
  test.each([
    ...['2026-07-15', '2026/7/15', '20260715', '7/15/26', '07-15-2026', '7.15.2026', '46218'],
    ...[
      '15-Jul-26',
      '15JUL2026',
      'Wed, July 15th, 2026',
      '15th of July 2026',
      '2026-07-15 00:00:00',
    ],
    ...['15. Juli 2026', '15 juillet 2026', '15 de julio de 2026', '2026年7月15日'],
  ])('%s is noon on 15 July', (date) => {
    expect(orderWith({ date: [date] }).startAt).toBe('2026-07-15T16:00:00.000Z');
  });

  test.each([
    ...['July 15, 2026 at 2:00 p.m.', '7/15/2026 2pm', '7/15/26 14:00:59', '2026-07-15T14:00'],
    ...['2026-07-15T18:00:00.000Z', '2026-07-15T11:00:00-07:00', '2026-07-15 20:00:00 +0200'],
    ...['Jul 15, 2026 11:00 AM PDT', 'Jul 15, 2026, 2:00\u202fPM', '7/15/2026 2:00 PM - 3:30 PM'],
    'Wed Jul 15 2026 14:00:00 GMT-0400 (Eastern Daylight Time)',
  ])('%s is 14:00 in New York', (date) => {
    expect(orderWith({ date: [date] }).startAt).toBe('2026-07-15T18:00:00.000Z');
  });

  test.each([
    ['12:15 AM', '00:15'],
    ['12 pm', '12:00'],
    ['14h30', '14:30'],
    ['9.30', '09:30'],
    ['1 - 2pm', '13:00'],
    ['11:00-1:00 PM', '11:00'],
    ['10:00-11:00', '10:00'],
  ])('%s in a column of its own is %s', (time, clock) => {
    expect(orderWith({ time: [time] }).startAt).toBe(
      instantAt('2026-07-15', clock, setting.timeZone),
    );
  });

  test.each([
    '2/30/2026',
    '7/15',
    'July 2026',
    'TBD',
    '7/15/202',
    '7/15/2026 25:00',
    '1001',
    '7/15/2026 2pm XYZ',
  ])('%s is rejected', (date) =>
    expect(orderWith({ date: [date] }).reason).toMatch(/^Invalid date/),
  );

  test('a wall clock becomes the instant that the calendar gives, also as the clocks change', () => {
    const days = fc.constantFrom('2027-03-14', '2027-11-07', '1999-07-01');
    fc.assert(
      fc.property(days, fc.integer({ min: 0, max: 23 }), (day, hour) => {
        const time = `${hour}:30`.padStart(5, '0');
        expect(orderWith({ date: [`${day} ${time}`] }).startAt).toBe(
          instantAt(day, time, setting.timeZone),
        );
      }),
    );
  });

  test('today’s order is still to come unless its time has passed', () => {
    expect(orderWith({ date: ['2027-06-01'] }).stage).toBe('pending');
    expect(orderWith({ date: ['2027-06-01 9:00'] }).stage).toBe('delivered');
  });

  test.each([
    [['03/04/2026', '25/06/2026'], { order: 'dmy' }],
    [['03/04/2026', '06/25/2026'], { order: 'mdy' }],
    [['03/04/2026', '31/06/2026'], { doubt: '03/04/2026' }],
    [['25/06/2026', '06/25/2026'], { doubt: '25/06/2026' }],
    [['05/05/2026', '2026-03-04', '3 Apr 2026', 'Apr 3, 26 10:00'], {}],
  ])('the column %j gives %j', (cells, outcome) => expect(dateOrderOf(cells)).toEqual(outcome));
});

describe('amounts', () => {
  test('any amount reads back from the way that any country writes it', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE', 'pt-BR');
    const currencies = fc.constantFrom(...Object.keys(CURRENCIES));
    fc.assert(
      fc.property(fc.nat(1e9), locales, currencies, (minor, locale, currency) => {
        const currencyDisplay = locale === 'en-US' ? 'symbol' : 'code';
        const cell = (minor / 10 ** decimalsOf(currency)).toLocaleString(locale, {
          style: 'currency',
          currency,
          currencyDisplay,
        });
        const mark = (1.5).toLocaleString(locale)[1];
        expect(amountReader(currency, mark)(cell)).toBe(minor);
      }),
    );
  });

  test.each([
    ['$1,250', 125_000],
    ['US$ 1 250.5', 125_050],
    ['250,-', 25_000],
    ['$.99', 99],
    ['$ -', 0],
    ['Free', 0],
    [162.375, 16_238],
    ['($50.00)', { fault: 'is negative' }],
    ['-50', { fault: 'is negative' }],
    ['¥25,005', { fault: 'is not in USD' }],
    ['300 EUR', { fault: 'is not in USD' }],
    ['1.2k', { fault: 'is not a number' }],
    ['200-300', { fault: 'is not a number' }],
    ['12,34,5', { fault: 'is not a number' }],
    ['99999999999999', { fault: 'is too large' }],
  ])('%s gives %j', (cell, outcome) => expect(amountReader('USD', '.')(cell)).toEqual(outcome));

  test.each([
    [['1.250', '289,90'], 'EUR', { mark: ',' }],
    [['1,250', '300'], 'USD', { mark: '.' }],
    [['1.250', '300'], 'EUR', { doubt: '1.250' }],
    [['1.250'], 'KWD', { mark: '.' }],
    [['1,250'], 'KWD', { doubt: '1,250' }],
    [[1.255], 'USD', { mark: '.' }],
  ])('the column %j in %s gives %j', (cells, currency, outcome) => {
    expect(decimalMarkOf(cells, currency)).toEqual(outcome);
  });
});

describe('people', () => {
  test('a curled apostrophe is straightened in an address, and kept in a name', () => {
    expect(readRowClient({ name: ['Nell O’Varra <o’varra@example.com>'] })).toMatchObject({
      name: 'Nell O’Varra',
      email: "o'varra@example.com",
    });
  });

  test.each([
    { name: ['Mara Quinn <Mara@example.com>'] },
    { name: ['Mara  Quinn - mara@example.com'] },
    { email: ['"Mara Quinn" <mara@example.com>'] },
    { name: ['Mara Quinn'], email: ['mailto:mara@example.com'] },
    { name: ['Mara Quinn'], email: ['mara@example.com; desk@example.com'] },
    { name: ['Mara'], lastName: ['Quinn'], email: ['mara@example.com', 'home@example.com'] },
    { name: ['Mara Quinn'], firstName: ['Mara'], email: ['mara@example.com'] },
  ])('%j is Mara', (fields) => {
    expect(readRowClient(fields)).toMatchObject({ name: 'Mara Quinn', email: 'mara@example.com' });
  });

  test.each([
    'mara quinn@example.com',
    'mara,quinn@example.com',
    'mara@example',
    'mara@example.co,uk',
  ])('%s is rejected, not cut down to someone else’s address', (email) =>
    expect(readRowClient({ name: ['Mara'], email: [email] }).reason).toMatch(/^Invalid e-mail/),
  );
});

test.each([
  ['CANCELED', 'cancelled'],
  ['Cancelled by client', 'cancelled'],
  ['Voided', 'cancelled'],
  ['Not cancelled', 'delivered'],
  ['Fulfilled', 'delivered'],
])('a past order with the status %s is %s', (status, stage) => {
  expect(orderWith({ status: [status] }).stage).toBe(stage);
});

test.each([
  ['6/15/2027 2:00 PM EST', '2027-06-15T18:00'],
  ['1/15/2027 2:00 PM EDT', '2027-01-15T19:00'],
  ['6/15/2027 2:00 PM CDT', '2027-06-15T19:00'],
  ['6/15/2027 14:00:00-05:00', '2027-06-15T19:00'],
  ['11/7/2027 1:30 AM EST', '2027-11-07T06:30'],
])('for a company in New York, %s is %s in UTC', (date, utc) => {
  expect(orderWith({ date: [date] }).startAt).toBe(`${utc}:00.000Z`);
});
