// @ts-check
// A program of its own: an .xlsx file on standard input, its sheets as JSON on standard output.
// It is JavaScript so that Node can run it from the source as well as from the build.
import { Buffer } from 'node:buffer';
import process from 'node:process';
import { buffer } from 'node:stream/consumers';
import { unzipSync, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

const MINUTE_MS = 60_000;

/**
 * A workbook's times have no zone, and as fractions of a day they fall just off the minute.
 * @param {Date} date
 */
function wallClock(date) {
  const stamp = new Date(Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  const isTimeAlone = stamp < '1905';
  return stamp
    .slice(isTimeAlone ? 11 : 0, 16)
    .replace('T00:00', '')
    .replace('T', ' ');
}

/** @param {unknown} value */
function cellOf(value) {
  if (value instanceof Date) return wallClock(value);
  return typeof value === 'number' ? Number(value.toPrecision(15)) : String(value ?? '');
}

// The library reads a formula's error as an empty cell, which would pass for an amount of nothing.
const parts = unzipSync(await buffer(process.stdin));
for (const [path, bytes] of Object.entries(parts)) {
  if (!/sheet\d*\.xml$/.test(path)) continue;
  parts[path] = Buffer.from(Buffer.from(bytes).toString().replaceAll(' t="e"', ' t="str"'));
}

const sheets = (await readWorkbook(zipSync(parts, { level: 0 }))).map(({ sheet, data }) => ({
  name: sheet,
  records: data.map((row) =>
    row.slice(0, row.findLastIndex((value) => value !== null) + 1).map(cellOf),
  ),
}));
process.stdout.write(JSON.stringify(sheets));
