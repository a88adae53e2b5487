import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import { Refusal, showBytes, type SheetCell } from '@dormer/domain';
import { unzipSync } from 'fflate';
import pLimit from 'p-limit';
import { paths } from '../paths';

const MAX_UNPACKED_BYTES = 50 * 2 ** 20;
const MAX_HEAP_MB = 256;
const TIMEOUT_MS = 12_000;

const notAWorkbook = () =>
  new Refusal(
    'UNREADABLE_SPREADSHEET',
    'This file is not an Excel workbook, or it is damaged. Save it as .xlsx or CSV, and try again.',
  );

const unpacksTooLarge = () =>
  new Refusal(
    'TOO_LARGE',
    `This workbook is too large once unpacked: the most is ${showBytes(MAX_UNPACKED_BYTES)}. Copy the rows that you need to a new one.`,
  );

/** Reads only the archive's index. The reader keeps no more of an entry than the index declares. */
function unpackedSize(bytes: Buffer) {
  let total = 0;
  try {
    unzipSync(bytes, {
      filter({ originalSize }) {
        total += originalSize;
        return false;
      },
    });
  } catch {
    throw notAWorkbook();
  }
  return total;
}

/**
 * The library parses without yielding, and fills in every cell up to the farthest one. In a process
 * of its own, it can neither hold up the server nor use up its memory.
 */
async function runReader(bytes: Buffer) {
  const reading = promisify(execFile)(
    process.execPath,
    [`--max-old-space-size=${MAX_HEAP_MB}`, paths.workbookReader],
    { env: {}, timeout: TIMEOUT_MS, maxBuffer: MAX_UNPACKED_BYTES },
  );
  // If the reader ends early, its exit says why.
  reading.child.stdin?.on('error', () => undefined).end(bytes);
  const { stdout } = await reading.catch(({ code }: ExecFileException) => {
    throw code === 1 ? notAWorkbook() : unpacksTooLarge();
  });
  return JSON.parse(stdout) as { name: string; records: SheetCell[][] }[];
}

const oneAtATime = pLimit(1);

/** The sheets that hold anything. */
export async function readWorkbook(bytes: Buffer) {
  if (unpackedSize(bytes) > MAX_UNPACKED_BYTES) throw unpacksTooLarge();
  const sheets = await oneAtATime(runReader, bytes);
  return sheets.filter(({ records }) => records.length > 0);
}
