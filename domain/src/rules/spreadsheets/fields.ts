import type { ImportField, ImportMapping, SheetCell } from '../../schemas/import.schema';
import { shortCell } from './cells';

/** A row's filled cells, under the fields that their columns are mapped to. */
export type RowFields = Partial<Record<ImportField, SheetCell[]>>;

/** Why a row cannot be imported. */
export interface RowFault {
  reason: string;
}

// Null is also a surname, so only a database's spellings of it count.
const NOTHING = /^([-–—]*|[nN]\/[aA]|null|NULL)$/;
const NO = /^(no?|false|0)$/i;
const FORMULA_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;

function isBlank(text: string, field: ImportField) {
  // An amount that failed to add up is refused, where a blank one would be zero.
  if (FORMULA_ERROR.test(text)) return field !== 'amount';
  return NOTHING.test(text) || (field === 'cancelled' && NO.test(text));
}

export function rowFields(cells: SheetCell[], mapping: ImportMapping) {
  const fields: RowFields = {};
  mapping.forEach((field, column) => {
    const cell = cells[column] ?? '';
    if (field && !isBlank(String(cell), field)) (fields[field] ??= []).push(cell);
  });
  return fields;
}

/** A field's first value, on one line. */
export const fieldText = ([cell = '']: SheetCell[] = []) =>
  String(cell).replace(/\s{2,}|[^\S ]/g, ' ');

export const invalidField = (what: string, cell: SheetCell, fault: string): RowFault => ({
  reason: `Invalid ${what}: “${shortCell(cell)}” ${fault}`,
});
