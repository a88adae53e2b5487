import { isUtf8 } from 'node:buffer';
import {
  HEADER_WITHIN_ROWS,
  likeliestSheet,
  MAX_IMPORT_ROWS,
  NEEDS_TEXT_MARK,
  Refusal,
  tooManyRows,
} from '@dormer/domain';
import { decodeBuffer } from 'encoding-sniffer';
import Papa from 'papaparse';

const SEPARATORS = [',', ';', '\t', '|'];
const OPENING_LENGTH = 2 ** 15;
// Room for empty rows and subtotals among the most data rows that there can be.
const MAX_RECORDS = 10 * MAX_IMPORT_ROWS;

export const decodeText = (bytes: Buffer) =>
  decodeBuffer(bytes, { userEncoding: isUtf8(bytes) ? 'utf-8' : 'windows-1252' });

function parse(text: string, delimiter: string, preview: number) {
  // papaparse takes one kind of line end to a file, and no padding around a quoted cell.
  const quotedOrLineEnd = new RegExp(
    `(?<=^|[${delimiter}\r\n]) *("[^"]*(?:""[^"]*)*") *|\r\r?\n|\r`,
    'g',
  );
  const even = text.replace(quotedOrLineEnd, (_, quoted?: string) => quoted ?? '\n');
  return Papa.parse<string[]>(even, { delimiter, newline: '\n', preview, fastMode: false });
}

/** Splits text by the separator that gives the likeliest header. */
export function readCsv(whole: string) {
  // Excel shows no "sep=" line, and can save a million empty rows after the last filled one.
  const text = /^(?:sep=.\r?\n)?([^]*[^\s,;|].*)/i.exec(whole)?.[1] ?? '';
  const { separator } = likeliestSheet(
    SEPARATORS.map((each) => ({
      separator: each,
      records: parse(text.slice(0, OPENING_LENGTH), each, HEADER_WITHIN_ROWS).data,
    })),
  );

  const { data, errors, meta } = parse(text, separator, MAX_RECORDS);
  if (meta.truncated) throw tooManyRows();
  if (errors[0]) {
    throw new Refusal(
      'UNREADABLE_SPREADSHEET',
      `Row ${(errors[0].row ?? 0) + 1} has a quotation mark out of place, so the rows after it cannot be told apart.`,
    );
  }
  return data;
}

export type CsvRow = (string | number | null | undefined)[];

/** A CSV file, a batch of rows at a time. Excel needs the byte order mark to read it as UTF-8. */
export async function* writeCsv(headings: string[], batches: AsyncIterable<CsvRow[]> | CsvRow[][]) {
  const lines = (rows: CsvRow[]) =>
    `${Papa.unparse(rows, { escapeFormulae: NEEDS_TEXT_MARK, quotes: (cell) => /[;\t]/.test(String(cell)) })}\r\n`;
  yield Papa.BYTE_ORDER_MARK + lines([headings]);
  for await (const rows of batches) if (rows.length > 0) yield lines(rows);
}
