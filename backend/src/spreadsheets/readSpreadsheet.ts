import { setImmediate as breathe } from 'node:timers/promises';
import { findTable, likeliestSheet, Refusal, type SheetTable } from '@dormer/domain';
import { decodeText, readCsv } from './csv';
import { readWorkbook } from './workbook';

const ZIP = '504b0304';
const OLD_OFFICE = 'd0cf11e0';

const OTHER_TEXT = /^\s*(%PDF|<[!?a-z]|\{|\[\s*[{["]|BEGIN:V)/i;
const CONTROL = /[^\P{Cc}\s]/gu;
const STRAY_CONTROLS = 3;

function checkIsTable(text: string) {
  const opening = text.slice(0, 2000);
  if (OTHER_TEXT.test(opening) || (opening.match(CONTROL)?.length ?? 0) > STRAY_CONTROLS) {
    throw new Refusal(
      'UNREADABLE_SPREADSHEET',
      'This file is not a spreadsheet. Choose an Excel (.xlsx) file, or a CSV or TSV file saved as UTF-8.',
    );
  }
}

async function fromWorkbook(bytes: Buffer) {
  const sheets = await readWorkbook(bytes);
  const { name, records } = likeliestSheet(sheets);
  const { headings, rows } = findTable(records);
  // Unlike in text, a cell beyond the last heading has not slipped there: its column has no name.
  const length = Math.max(headings.length, ...rows.map(({ cells }) => cells.length));
  return {
    sheet: { headings: Array.from({ length }, (_, column) => headings[column] ?? ''), rows },
    sheetName: sheets.length > 1 ? name : undefined,
  };
}

/** A file's table. Its kind is told from its bytes, since names and reported types mislead. */
export async function readSpreadsheet(
  bytes: Buffer,
): Promise<{ sheet: SheetTable; sheetName?: string }> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP) return fromWorkbook(bytes);
  if (signature === OLD_OFFICE) {
    throw new Refusal(
      'UNREADABLE_SPREADSHEET',
      'This is an old Office file, or one with a password. Save it as .xlsx or CSV, without a password.',
    );
  }
  const text = decodeText(bytes);
  checkIsTable(text);
  const records = readCsv(text);
  await breathe();
  return { sheet: findTable(records) };
}
