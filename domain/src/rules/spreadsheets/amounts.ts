import { MAX_AMOUNT } from '../../schemas/common.schema';
import type { DecimalMark, SheetCell } from '../../schemas/import.schema';
import { CURRENCIES, decimalsOf } from '../money';

const MAX_LENGTH = 40;

const NUMERAL = /(?:(?<!\p{L})[.,])?\d(?:[\d.,'’\s]*\d)?/u;
const FORMS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d\d)*(?:[,'’\s]\d{3})+)(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/,
};

const numeralIn = (text: string) =>
  text.length > MAX_LENGTH ? undefined : NUMERAL.exec(text)?.[0];

/** The decimal marks with which a numeral makes sense. */
const marksFor = (numeral = '-') =>
  (['.', ','] as const).filter((mark) => FORMS[mark].test(numeral));

/** A column's decimal mark. If nothing settles it, `doubt` is an amount to ask about. */
export function decimalMarkOf(
  cells: SheetCell[],
  currency: string,
): { mark?: DecimalMark; doubt?: string } {
  const numerals = [...new Set(cells)].flatMap((cell) =>
    typeof cell === 'string' ? (numeralIn(cell) ?? []) : [],
  );
  const proven = new Set(
    numerals.map(marksFor).flatMap((marks) => (marks.length === 1 ? marks : [])),
  );
  if (proven.size === 1) return { mark: [...proven][0] };

  // "1,250" is the usual way to write dollars, and "1.250" to write dinars.
  const unusual = decimalsOf(currency) === 3 ? ',' : '.';
  const doubt = numerals.find((each) => each.includes(unusual) && marksFor(each).length === 2);
  return doubt ? { doubt } : { mark: '.' };
}

const symbolOf = (currency: string) =>
  new Intl.NumberFormat('en-US', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
    .format(0)
    .replace(/[\d.\s]/g, '')
    .toUpperCase();

/** Gives the function that turns a cell into minor units, or into what is wrong with it. */
export function amountReader(currency: string, columnMark: DecimalMark) {
  const symbol = symbolOf(currency);
  // As in "$", "A$", "AU$" and "$ AUD".
  const ownUnits = ['', symbol, currency.slice(0, 1) + symbol, currency.slice(0, 2) + symbol];

  return (cell: SheetCell): number | { fault: string } => {
    const text = String(cell).normalize('NFKC');
    if (/^(free|\p{Sc}?\s*-?)$/iu.test(text)) return 0;

    const numeral = numeralIn(text) ?? '-';
    const marks = typeof cell === 'number' ? (['.'] as const) : marksFor(numeral);
    const [, whole, fraction = ''] =
      FORMS[marks.find((mark) => mark === columnMark) ?? marks[0] ?? '.'].exec(numeral) ?? [];
    // "250,-" is a round amount, not a negative one.
    const around = text.replace(numeral, '').replace(/[.,][-–]+/, '');
    const unit = around
      .toUpperCase()
      .replace(currency, '')
      .replace(/[\s.()+\-−–]/g, '');

    if (whole === undefined || !ownUnits.includes(unit)) {
      const isForeign =
        whole !== undefined && (unit in CURRENCIES || /^\w*\p{Sc}(\w{3})?$/u.test(unit));
      return { fault: isForeign ? `is not in ${currency}` : 'is not a number' };
    }
    const decimals = decimalsOf(currency);
    const digits = whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0').slice(0, decimals);
    const minor = Number(digits) + (fraction.charAt(decimals) >= '5' ? 1 : 0);
    if (minor > 0 && /[(\-−–]/.test(around)) return { fault: 'is negative' };
    return minor > MAX_AMOUNT ? { fault: 'is too large' } : minor;
  };
}
