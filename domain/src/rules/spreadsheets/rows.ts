import type {
  AcceptedRow,
  ImportChoices,
  ImportQuestion,
  RejectedRow,
  SheetRow,
  SheetTable,
} from '../../schemas/import.schema';
import { showDay } from '../calendar';
import { showMoney } from '../money';
import { amountReader, decimalMarkOf } from './amounts';
import { readRowClient } from './clients';
import { dateOrderOf, readSheetDate } from './dates';
import { fieldText, rowFields } from './fields';
import { guessMapping } from './headings';
import { orderReader, type ImportSetting } from './orders';
import { columnSamples } from './table';

const dateQuestion = (doubt: string): ImportQuestion => ({
  name: 'dateOrder',
  text: `Which comes first in dates such as ${doubt}?`,
  options: (['mdy', 'dmy'] as const).map((value) => {
    const date = readSheetDate(doubt, value);
    const example = date ? `: ${showDay(new Date(date.midnight).toISOString())}` : '';
    return { value, label: (value === 'mdy' ? 'Month first' : 'Day first') + example };
  }),
});

const amountQuestion = (doubt: string, currency: string): ImportQuestion => ({
  name: 'decimalMark',
  text: `How much is an amount such as ${doubt}?`,
  options: ([',', '.'] as const).map((value) => ({
    value,
    label: showMoney(Number(amountReader(currency, value)(doubt)), currency),
  })),
});

/** Settles what holds for whole columns, and gives the function that then reads each row. */
export function tableReader(table: SheetTable, choices: ImportChoices, setting: ImportSetting) {
  const mapping = choices.mapping ?? guessMapping(table.headings, columnSamples(table));
  const cellsOf = (wanted: 'date' | 'amount') =>
    mapping.flatMap((field, column) =>
      field === wanted ? table.rows.map(({ cells }) => cells[column] ?? '') : [],
    );
  const dates = dateOrderOf(cellsOf('date').map((cell) => fieldText([cell])));
  const amounts = decimalMarkOf(cellsOf('amount'), setting.currency);
  const questions = [
    ...(dates.doubt ? [dateQuestion(dates.doubt)] : []),
    ...(amounts.doubt ? [amountQuestion(amounts.doubt, setting.currency)] : []),
  ];
  const readOrder = orderReader(
    setting,
    dates.order ?? choices.dateOrder ?? 'mdy',
    amounts.mark ?? choices.decimalMark ?? ',',
  );

  function readRow({ row, cells }: SheetRow): AcceptedRow | RejectedRow {
    // A separator inside a value has pushed the rest of the row under the wrong headings.
    if (cells.slice(table.headings.length).some((cell) => cell !== '')) {
      return { row, reason: 'More cells than there are headings' };
    }
    const fields = rowFields(cells, mapping);
    const client = readRowClient(fields);
    if ('reason' in client) return { row, ...client };
    const order = readOrder(fields);
    return order && 'reason' in order ? { row, ...order } : { row, client, order };
  }
  return { mapping, questions, readRow };
}
