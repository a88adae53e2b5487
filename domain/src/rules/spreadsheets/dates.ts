import type { DateOrder } from '../../schemas/import.schema';
import { DAY_MINUTES } from '../instants';
import { plainLetters } from './cells';
import { splitOffTime, type SheetTime } from './times';

const MAX_LENGTH = 80;

// How each month's name starts in English, French, German and Spanish.
const MONTHS =
  'jan|ene feb|fev mar|mrz apr|avr|abr ma[yi] jun|juin jul|juil aug|aou|ago sep o[ck]t nov de[cz]|dic'
    .split(' ')
    .map((start) => new RegExp(`^(${start})`));
const FILLER = /^((mon|tue|wed|thu|fri|sat|sun).*|st|nd|rd|th|er|of|at|de)$/;

/** Digits that could be a day and a month either way round. */
const NEEDS_ORDER = /^\D*\d\d?\D+\d\d?\D+\d+/;

interface SheetDate {
  /** The day's midnight in UTC, in milliseconds. */
  midnight: number;
  time?: SheetTime;
}

function yearMonthDay(words: string[], order: DateOrder) {
  const [a = '', b = '', c = ''] = words;
  if (words.length === 1) return /^(\d{4})(\d\d)(\d\d)$/.exec(a)?.slice(1);
  if (words.length !== 3) return undefined;
  if (/^\d{4}$/.test(a)) return [a, b, c];
  const isMonthFirst = /\D/.test(a) || (order === 'mdy' && /\d/.test(b));
  return isMonthFirst ? [c, a, b] : [c, b, a];
}

function midnightOf([y = '', m = '', d = '']: string[]) {
  const year = y.length === 2 ? Number(y) + (Number(y) < 70 ? 2000 : 1900) : Number(y);
  const month = /\d/.test(m) ? Number(m) - 1 : MONTHS.findIndex((name) => name.test(m));
  const date = new Date(Date.UTC(year, month, Number(d)));
  const isReal = date.getUTCMonth() === month && date.getUTCDate() === Number(d);
  return isReal && year >= 1970 && year < 2200 ? date.getTime() : undefined;
}

/** A date that lost its format shows as Excel's count of days. */
function fromSerial(days: number): SheetDate {
  const time = { minutes: Math.round((days % 1) * DAY_MINUTES) };
  return { midnight: Date.UTC(1899, 11, 30 + Math.floor(days)), time };
}

/** A date in any usual spelling, with its time if it has one. */
export function readSheetDate(cell: string, order: DateOrder): SheetDate | undefined {
  if (cell.length > MAX_LENGTH) return undefined;
  if (/^[345]\d{4}([.,]\d+)?$/.test(cell)) return fromSerial(Number(cell.replace(',', '.')));

  const { rest, time } = splitOffTime(cell);
  const words = (plainLetters(rest).match(/\d+|[a-z]+/g) ?? []).filter(
    (word) => !FILLER.test(word),
  );
  const midnight = midnightOf(yearMonthDay(words, order) ?? []);
  return midnight === undefined ? undefined : { midnight, time };
}

/** The one order that a column's dates allow. With none, or both, `doubt` is a date to ask about. */
export function dateOrderOf(cells: string[]): { order?: DateOrder; doubt?: string } {
  const proofs = new Map<DateOrder, string>();
  let doubt: string | undefined;
  for (const cell of new Set(cells.flatMap((each) => NEEDS_ORDER.exec(each)?.[0] ?? []))) {
    const [dmy, mdy] = [readSheetDate(cell, 'dmy'), readSheetDate(cell, 'mdy')];
    if (dmy?.midnight === mdy?.midnight) continue;
    if (dmy && mdy) doubt ??= cell;
    else proofs.set(dmy ? 'dmy' : 'mdy', cell);
  }
  return proofs.size === 1
    ? { order: [...proofs.keys()][0] }
    : { doubt: doubt ?? proofs.get('dmy') };
}
