import { MAX_IMPORT_ROWS, tableReader } from '@dormer/domain';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import moment from 'moment';
import { orderHistory, workbookOf } from '../../../../test/support/spreadsheets';
import { readCsv } from '../csv';
import { readSpreadsheet } from '../readSpreadsheet';

async function read(content: string | Uint8Array) {
  const { sheet } = await readSpreadsheet(Buffer.from(content));
  const setting = { currency: 'USD', timeZone: 'UTC', now: '2027-06-01T12:00:00.000Z' };
  return sheet.rows.map(tableReader(sheet, {}, setting).readRow);
}

const ORDERS = [
  [
    'Renée',
    'Möwenfeld',
    'renee@example.com',
    '4, rue Haute; "Les Pins"',
    '2026-04-03T14:15:00.000Z',
    125_000,
  ],
  [
    'Nell',
    "O'Varra",
    "nell.o'varra@example.com",
    '9 Elm St | Unit 2',
    '2026-06-25T09:00:00.000Z',
    28_990,
  ],
  [
    'Iñigo',
    'de la Peña',
    'inigo+mls@example.com',
    '12 Oak St\nSalem',
    '2027-12-01T12:30:00.000Z',
    7500,
  ],
] as const;

const STORED = ORDERS.map(([first, last, email, address, startAt, amount]) => ({
  client: { name: `${first} ${last}`, email },
  order: { address, startAt, amount },
}));

const anyOf = fc.constantFrom;
const forms = fc.record({
  separator: anyOf(',', ';', '\t', '|'),
  lineEnds: anyOf(['\n'], ['\r\n'], ['\r'], ['\r\n', '\n']),
  encode: anyOf(
    (text) => Buffer.from(text),
    (text) => Buffer.from(`\ufeff${text}`),
    (text) => Buffer.from(text, 'latin1'),
    (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
    (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
  ),
  person: anyOf(
    (first, last, email) => ({ Name: `${first} ${last}`, 'E-mail': email }),
    (first, last, email) => ({ first_name: first, last_name: last, 'Email Address': email }),
    (first, last, email) => ({ Client: `${first} ${last} <${email}>` }),
  ),
  date: anyOf(
    'YYYY-MM-DD HH:mm',
    'M/D/YY h:mm A',
    'DD.MM.YYYY HH:mm:ss',
    'dddd, MMMM Do, YYYY [at] h:mma',
    'D-MMM-YY H:mm',
    undefined,
  ),
  locale: anyOf('en-US', 'de-DE', 'fr-FR'),
  money: anyOf('#', '$#', '# USD'),
  title: anyOf([], [['Orders, by client; 2026']], [['Gable Media'], [], ['Date', 'June 2027']]),
  foot: anyOf([], [['Total', '1,614.90']], [[], ['Generated on 1 June 2027'], [], []]),
  gap: anyOf([], [[]], [['', '', '']]),
  margin: anyOf([], ['']),
  padding: anyOf('', ' '),
  shout: fc.boolean(),
  reversed: fc.boolean(),
  quoteAll: fc.boolean(),
});

function writeAs(form) {
  const cased = (text) => (form.shout ? text.toUpperCase() : text);
  const records = ORDERS.map(([first, last, email, address, startAt, amount]) => ({
    ...form.person(first, last, cased(email)),
    'Property Address': address,
    Date: moment.utc(startAt).format(form.date),
    Amount: form.money.replace(
      '#',
      (amount / 100).toLocaleString(form.locale).replace(/\s/, '\xa0'),
    ),
  }));
  const [header, ...rows] = [Object.keys(records[0]).map(cased), ...records.map(Object.values)].map(
    (cells) => [...form.margin, ...(form.reversed ? cells.reverse() : cells), ...form.margin],
  );
  const cellText = (cell) => {
    const isQuoted = form.quoteAll || /["\n]/.test(cell) || cell.includes(form.separator);
    return form.padding + (isQuoted ? `"${cell.replaceAll('"', '""')}"` : cell) + form.padding;
  };
  return form.encode(
    [...form.title, header, ...rows.flatMap((row) => [...form.gap, row]), ...form.foot]
      .map(
        (cells, index) =>
          cells.map(cellText).join(form.separator) + form.lineEnds[index % form.lineEnds.length],
      )
      .join(''),
  );
}

test('one table gives the same clients and orders in whatever form it is saved', () =>
  fc.assert(
    fc.asyncProperty(forms, async (form) => {
      expect(await read(writeAs(form))).toMatchObject(STORED);
    }),
    { numRuns: 400 },
  ));

test('quotes, separators and line breaks inside a cell stay as they are', () => {
  expect(readCsv('sep=,\r\na,b,c\r\n"x, ""y""","one\r\ntwo",\n5" tall,"",ʤ')).toEqual([
    ['a', 'b', 'c'],
    ['x, "y"', 'one\r\ntwo', ''],
    ['5" tall', '', 'ʤ'],
  ]);
});

test('a workbook’s table is found on any sheet, with its own dates, times and numbers', async () => {
  const rows = ORDERS.map(([first, last, email, address, startAt, amount]) => [
    ...[null, `${first} ${last}`, email, address, new Date(startAt.slice(0, 10))],
    ...[new Date(`1899-12-30${startAt.slice(10)}`), amount / 100, null, 'a note'],
  ]);
  const header = [null, 'Client', 'Email', 'Address', 'Date', 'Time', 'Total'];
  const workbook = workbookOf({
    Cover: [['Gable Media']],
    Orders: [['Orders'], [], header, ...rows],
  });
  expect(await read(workbook)).toMatchObject(
    STORED.map((stored, index) => ({ ...stored, row: index + 4 })),
  );
  expect((await readSpreadsheet(workbook)).sheetName).toBe('Orders');
});

test('a formula’s error in a workbook is not an amount of nothing', async () => {
  const [header, row] = orderHistory(1);
  expect(await read(workbookOf({ Orders: [header, row.with(-1, '#REF!')] }))).toEqual([
    { row: 2, reason: 'Invalid amount: “#REF!” is not a number' },
  ]);
});

test('the limit counts data rows alone', async () => {
  const file = (count) =>
    `Orders\n\n${orderHistory(count).join('\n\n')}\nTotal,,1\n${',,,\n'.repeat(100_000)}`;
  expect(await read(file(MAX_IMPORT_ROWS))).toHaveLength(MAX_IMPORT_ROWS);
  for (const count of [MAX_IMPORT_ROWS + 1, MAX_IMPORT_ROWS * 10]) {
    await expect(read(file(count))).rejects.toThrow('at most 5,000 rows');
  }
});

const withSheet = (xml: string) =>
  zipSync(
    { ...unzipSync(workbookOf({ Orders: [] })), 'xl/sheet0.xml': Buffer.from(xml) },
    { level: 1 },
  );
const FAR_CORNER =
  '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';

test.each([
  ['a picture', () => Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'not a spreadsheet'],
  ['a PDF', () => '%PDF-1.7\n1 0 obj', 'not a spreadsheet'],
  ['a web page', () => '<!doctype html>\n<p>Name,Email</p>', 'not a spreadsheet'],
  ['a letter', () => 'Dear Olive\nThe photos are lovely.\nMara', 'not a spreadsheet'],
  ['an old workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'Save it as .xlsx'],
  [
    'another kind of archive',
    () => zipSync({ 'a.txt': Buffer.from('a') }),
    'not an Excel workbook',
  ],
  ['half a workbook', () => workbookOf({ Orders: [['a']] }).subarray(0, 300), 'damaged'],
  [
    'a workbook that unpacks to 51 MB',
    () => withSheet(' '.repeat(51 * 2 ** 20)),
    'too large once unpacked',
  ],
  [
    'a workbook with a cell in its far corner',
    () => withSheet(FAR_CORNER),
    'too large once unpacked',
  ],
  ['an empty workbook', () => workbookOf({ Orders: [] }), 'no rows'],
  ['a header alone', () => 'Name,Email\n', 'no rows'],
  ['blank lines', () => '\n \n', 'no rows'],
  [
    'an unclosed quote',
    () => 'Name,Email\nA,a@example.com\n"B,b@example.com\nC,c@example.com',
    'Row 3 has a quotation mark',
  ],
  ['301 columns', () => `Name,Email\n${'a,'.repeat(301)}`, 'at most 300 columns'],
])('%s is refused with its cause', (_, content, cause) =>
  expect(read(content())).rejects.toThrow(cause),
);
