import type { SheetCell } from '../../schemas/import.schema';

/**
 * Text that a spreadsheet would run as a formula, or spoil by taking it for a number. An export
 * puts an apostrophe before it, and an import takes that off again.
 */
export const NEEDS_TEXT_MARK = /^'*([=+\-@\t\r]|0\d+$|\d{12,}$)/;

const INVISIBLE = /[^\P{Cc}\t\n\r]|[\u200b\u200e\u200f\u202a-\u202e\ufeff]/gu;
const MAY_BE_UNTIDY = /^[ '=]|[^ -~]| $/;

export function tidyCell(cell: SheetCell) {
  if (typeof cell === 'number' || !MAY_BE_UNTIDY.test(cell)) return cell;
  const text = cell.replace(INVISIBLE, '').trim().normalize();
  if (text.startsWith("'") && NEEDS_TEXT_MARK.test(text)) return text.slice(1);
  return /^="(.*)"$/.exec(text)?.[1] ?? text;
}

export const holdsEmail = (cell: SheetCell) => /\S@\S/.test(String(cell));

/** Lower case, without accents. */
export const plainLetters = (text: string) =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();

/** A value short enough to show. */
export const shortCell = (cell: SheetCell) => String(cell).replace(/^(.{80}).+/su, '$1…');
