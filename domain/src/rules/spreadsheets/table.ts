import { Refusal } from '../../api/refusal';
import {
  MAX_IMPORT_BYTES,
  MAX_IMPORT_COLUMNS,
  MAX_IMPORT_ROWS,
  type SheetCell,
  type SheetRow,
  type SheetTable,
} from '../../schemas/import.schema';
import { plural, showBytes } from '../words';
import { holdsEmail, shortCell, tidyCell } from './cells';
import { knownHeadingCount } from './headings';

export const HEADER_WITHIN_ROWS = 50;
const SAMPLES = 3;

const TOTAL =
  /^((grand|sub)[ -]?)?(totals?|sum|summe|gesamt|average|count)( for .*| (amount|sales|revenue|orders|clients|rows|records)\b.*|\P{L}*|\s*[:(].*)$/iu;
const NOTE =
  /^(#|\d+ (rows|records)\b|(generated|exported|printed|(accrual|cash) basis|end of|page \d+)\b|(notes?|source):)/iu;
const FIGURE = /^[\p{Sc}\d.,\s]*$/u;

const tooLarge = (most: string, advice = 'Split this one, and import each part.') =>
  new Refusal('TOO_LARGE', `A spreadsheet can have at most ${most}. ${advice}`);

const noRows = () => new Refusal('NOTHING_TO_IMPORT', 'This file has no rows to import.');

export const tooManyRows = () => tooLarge(plural(MAX_IMPORT_ROWS, 'row'));

export function checkImportSize(bytes: number) {
  if (bytes > MAX_IMPORT_BYTES) throw tooLarge(showBytes(MAX_IMPORT_BYTES));
}

const filled = (cells: SheetCell[]) => cells.filter((cell) => cell !== '');

/** The row with the most known headings, or else the fullest. */
function likeliestHeader(records: SheetCell[][]) {
  const scores = records
    .slice(0, HEADER_WITHIN_ROWS)
    .map((cells) => filled(cells.slice(0, MAX_IMPORT_COLUMNS)))
    .map((cells) => knownHeadingCount(cells) * MAX_IMPORT_COLUMNS + cells.length);
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}

/** Of a workbook's sheets, or of the ways to split a text, the first with the best header. */
export function likeliestSheet<Sheet extends { records: SheetCell[][] }>(sheets: Sheet[]) {
  const scores = sheets.map(({ records }) => likeliestHeader(records).score);
  const sheet = sheets[scores.indexOf(Math.max(...scores))];
  if (!sheet) throw noRows();
  return sheet;
}

/** Whether a row is empty, a ruled line, a total, a footnote, a group's title or the header over again. */
function isFurniture(cells: SheetCell[], header: SheetCell[]) {
  if (cells.some(holdsEmail)) return false;
  const values = filled(cells).map(String);
  return (
    !values.some((value) => /[\p{L}\d]/u.test(value)) ||
    TOTAL.test(values[0] ?? '') ||
    (values.length === 1 && NOTE.test(values[0] ?? '')) ||
    (header.length > 0 &&
      cells.every((cell, index) => cell === '' || !header[index] || cell === header[index]))
  );
}

const isBareTotal = ({ cells }: SheetRow) =>
  cells[0] === '' && cells.every((cell) => FIGURE.test(String(cell)));

/** Finds the table in everything that a sheet holds. */
export function findTable(records: SheetCell[][]): SheetTable {
  const { index } = likeliestHeader(records);
  const first = (records[index] ?? []).slice(0, MAX_IMPORT_COLUMNS);
  const header = first.some(holdsEmail) ? [] : first.map(tidyCell);

  const rows: SheetRow[] = [];
  for (const [at, record] of records.entries()) {
    if (header.length > 0 && at <= index) continue;
    const width = record.findLastIndex((cell) => cell !== '') + 1;
    if (width > MAX_IMPORT_COLUMNS) {
      throw tooLarge(plural(MAX_IMPORT_COLUMNS, 'column'), 'Delete those that you do not need.');
    }
    const cells = record.slice(0, width).map(tidyCell);
    if (!isFurniture(cells, header)) rows.push({ row: at + 1, cells });
    if (rows.length > MAX_IMPORT_ROWS + 1) break;
  }
  if (rows.slice(-1).some(isBareTotal)) rows.pop();
  if (rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  if (rows.length === 0) throw noRows();

  const length = header.length || Math.max(...rows.map(({ cells }) => cells.length));
  if (length === 1 && !rows.some(({ cells }) => cells.some(holdsEmail))) {
    throw new Refusal(
      'UNREADABLE_SPREADSHEET',
      'This file is not a spreadsheet of clients: it has one column, and no e-mail addresses.',
    );
  }
  return { headings: Array.from({ length }, (_, at) => String(header[at] ?? '')), rows };
}

/** Each column's first few different values. */
export const columnSamples = ({ headings, rows }: SheetTable) =>
  headings.map((_, column) => {
    const values = new Set<SheetCell>();
    for (const { cells } of rows) {
      const cell = cells[column] ?? '';
      if (cell !== '' && values.add(cell).size === SAMPLES) break;
    }
    return [...values].map(shortCell);
  });
