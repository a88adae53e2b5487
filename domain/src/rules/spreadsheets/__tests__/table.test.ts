import fc from 'fast-check';
import { importField } from '../../../schemas/import.schema';
import { tableReader } from '../rows';
import { findTable } from '../table';

const setting = { currency: 'USD', timeZone: 'UTC', now: '2027-06-01T12:00:00.000Z' };

function read(...lines: string[]) {
  const table = findTable(lines.map((line) => line.split('|')));
  return table.rows.map(tableReader(table, {}, setting).readRow);
}

const mara = {
  name: 'Mara Quinn',
  email: 'mara@example.com',
  phone: '555-0100',
  brokerage: 'Oxmere',
};

test.each([
  [
    'Aryeo',
    'First Name|Last Name|Email Address|Phone Number|Customer Team Name',
    'Mara|Quinn|mara@example.com|555-0100|Oxmere',
  ],
  [
    'QuickBooks',
    'Customer full name|Company name|Phone numbers|Email|Billing address|Shipping address|Open balance',
    'Mara Quinn|Oxmere|555-0100|mara@example.com|1 Office Park|1 Office Park|20.00',
  ],
  [
    'Square',
    'Reference ID|First Name|Surname|Email Address|Phone Number|Nickname|Company Name|Street Address 1|City|Birthday|Last Visit|Total Spend|Email Subscription Status',
    '7|Mara|Quinn|mara@example.com|555-0100|M|Oxmere|1 Office Park|Salem|1980-01-01|2026-01-01|$900.00|unknown',
  ],
  [
    'Google Contacts',
    'First Name|Middle Name|Last Name|Phonetic First Name|Organization Name|Organization Title|E-mail 1 - Label|E-mail 1 - Value|Phone 1 - Label|Phone 1 - Value|Address 1 - Street',
    'Mara||Quinn|Mah-ra|Oxmere|Agent|* Work|mara@example.com|Mobile|555-0100 ::: 555-0199|1 Office Park',
  ],
  [
    'Outlook',
    'Title|First Name|Last Name|Company|Business Street|Business Fax|Business Phone|Mobile Phone|Anniversary|E-mail Address|E-mail Type|E-mail Display Name|E-mail 2 Address|Location',
    'Ms|Mara|Quinn|Oxmere|1 Office Park|555-0199||555-0100|0/0/00||SMTP||mara@example.com|Salem',
  ],
])('a contact list from %s gives clients and no orders', (_, header, row) => {
  expect(read(header, row)).toEqual([{ row: 2, client: mara }]);
});

test.each([
  [
    'Acuity',
    'Start Time|End Time|First Name|Last Name|Email|Type|Calendar|Appointment Price|Paid?|Amount Paid Online|Date Scheduled|Canceled|Property Address',
    'July 15, 2026 2:15 pm|July 15, 2026 3:15 pm|Mara|Quinn|mara@example.com|Photos|Pavel|225.00|no|0.00|2026-07-01|canceled|1 Oak St, Salem, OR 97301',
  ],
  [
    'HoneyBook',
    'Project Name|Project Type|Client Info|Booked Date|Project Date|Project Location|Total Paid|Total Booked Value|Project Stage',
    'Oak listing|Photos|Mara Quinn (mara@example.com)|Jul 1, 2026|2026-07-15 14:15:00 UTC|1 Oak St, Salem, OR 97301|0|225|Canceled',
  ],
  [
    'an order list',
    'Order #|Order Date|Customer Name|Customer Email|Street Address|City|State|Zip Code|Appointment Date|Start Time|Items|Subtotal|Total ($)|Payment Status|Order Status',
    '1001|7/1/2026|Mara Quinn|mara@example.com|1 Oak St|Salem|OR|97301|7/15/2026|2:15 PM|Photos|200|225|Unpaid|Cancelled',
  ],
])('the shoot’s own date and price are picked from %s', (_, header, row) => {
  expect(read(header, row)).toMatchObject([
    {
      client: { name: mara.name, email: mara.email },
      order: {
        address: '1 Oak St, Salem, OR 97301',
        startAt: '2026-07-15T14:15:00.000Z',
        service: 'Photos',
        amount: 22_500,
        stage: 'cancelled',
      },
    },
  ]);
});

test('totals, notes and repeated headers are skipped, and people who look like them are not', () => {
  const rows = read(
    'Prepared for olive@example.com',
    '|Name|Email|Amount',
    'January',
    '|Total Realty||10',
    '|Total|total@example.com|10',
    'Total for January|||20',
    '|Name|Email|Amount',
    '|Fern Hollowick',
    '|----|-----|====',
    '|||$20.00',
    '|Generated on 1 June 2027',
  );
  expect(rows).toMatchObject([
    { row: 4, reason: 'Missing e-mail' },
    { row: 5, client: { name: 'Total' } },
    { row: 8, reason: 'Missing e-mail' },
  ]);
});

test('a file with no header keeps its first row', () => {
  expect(read('Mara Quinn <mara@example.com>', 'Ida Vale <ida@example.com>')).toMatchObject([
    { row: 1, client: { name: 'Mara Quinn' } },
    { row: 2, client: { name: 'Ida Vale' } },
  ]);
});

test('a row that has slipped past the headings is rejected', () => {
  expect(
    read('Name|Email|Address|Date|Amount', 'Mara|mara@example.com|1 Oak St|2026-01-05|$1|250.00'),
  ).toEqual([{ row: 2, reason: 'More cells than there are headings' }]);
});

test('a row is an order if any order field is filled', () => {
  const rows = ['||', 'N/A|-|', '||200', '1 Oak St||'].map(
    (order) => `Mara|mara@example.com|${order}`,
  );
  expect(
    read('Name|Email|Address|Date|Amount', ...rows).map(({ reason, order }) => reason ?? order),
  ).toEqual([undefined, undefined, 'Missing address', 'Missing date']);
});

test('a formula’s error is never stored, nor taken for an amount of nothing', () => {
  const rows = ['#REF!|200', 'Oxmere|#N/A'].map(
    (end) => `Mara|mara@example.com|1 Oak St|2026-01-05|${end}`,
  );
  expect(read('Name|Email|Address|Date|Company|Amount', ...rows)).toMatchObject([
    { client: { brokerage: null } },
    { reason: 'Invalid amount: “#N/A” is not a number' },
  ]);
});

test('an amount is rejected if a column names another currency', () => {
  const rows = ['usd', 'JPY'].map(
    (code) => `Mara|mara@example.com|1 Oak St|2026-01-05|250|${code}`,
  );
  expect(read('Name|Email|Address|Date|Amount|Currency', ...rows)).toMatchObject([
    { order: { amount: 25_000 } },
    { reason: 'Invalid amount: “250 JPY” is not in USD' },
  ]);
});

test('whatever a cell holds, its row is accepted with a whole amount or rejected with a reason', () => {
  const cell = fc.oneof(fc.string(), fc.double(), fc.stringMatching(/^[\d ,.:/$apm-]{1,14}$/));
  const sound = {
    name: 'Mara',
    email: 'mara@example.com',
    address: '1 Oak St',
    date: '2026-01-05',
  };
  fc.assert(
    fc.property(fc.constantFrom(...importField.options), cell, (field, value) => {
      const fields = { ...sound, [field]: value };
      const [mapping, row] = [Object.keys(fields), { row: 2, cells: Object.values(fields) }];
      const { reason, order } = tableReader(
        { headings: mapping, rows: [row] },
        { mapping },
        setting,
      ).readRow(row);
      expect(reason ?? String(order.amount)).toMatch(/^(Missing|Invalid|\d+$)/);
    }),
    { numRuns: 500 },
  );
});
