import {
  IMPORT_ORDER_FIELDS,
  type DateOrder,
  type DecimalMark,
  type ImportedOrder,
} from '../../schemas/import.schema';
import { jobDraft } from '../../schemas/job.schema';
import { text } from '../../schemas/common.schema';
import { dayOf, fromWallClock, isOutOfSeason } from '../calendar';
import { CURRENCIES } from '../money';
import { UNNAMED_ORDER } from '../orderRows';
import { amountReader } from './amounts';
import { readSheetDate } from './dates';
import { fieldText, invalidField, type RowFault, type RowFields } from './fields';
import { splitOffTime, type SheetTime } from './times';

export const IMPORTED_ORDER_MINUTES = 60;

const NOON = 12 * 60;
const MINUTE_MS = 60_000;
const CANCELLED = /(?<!not )\b(cancel(l?ed|ad[oa])?|void(ed)?|storniert|annul[eé]e?)(?!\p{L})/iu;
const serviceName = text(2000);

export interface ImportSetting {
  currency: string;
  timeZone: string;
  now: string;
}

/** "12 Oak St, Salem, OR 97301" */
const addressOf = ({ address = [], addressPart = [] }: RowFields) =>
  [
    address.join(', '),
    ...addressPart.map((part) => (/^\d{5}(-\d{4})?$/.test(`${part}`) ? ` ${part}` : `, ${part}`)),
  ]
    .join('')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ');

/** Gives the function that reads a row's order. A row with no order field filled has none. */
export function orderReader(
  { currency, timeZone, now }: ImportSetting,
  dateOrder: DateOrder,
  decimalMark: DecimalMark,
) {
  const readAmount = amountReader(currency, decimalMark);
  const today = Date.parse(dayOf(now, timeZone));

  function instantOf(wallClock: number, time?: SheetTime) {
    if (time?.offset === undefined) return fromWallClock(wallClock, timeZone);
    const asWritten = wallClock - time.offset * MINUTE_MS;
    // People write "EST" all year, and mean their own clocks.
    const isLoose = time.zoneName && isOutOfSeason(time.zoneName, asWritten, timeZone);
    return isLoose ? fromWallClock(wallClock, timeZone) : asWritten;
  }

  function readStart(dateCell: string, timeCell: string) {
    const date = readSheetDate(dateCell, dateOrder);
    if (!date) return invalidField('date', dateCell, 'is not a day in the calendar');
    const time = timeCell ? splitOffTime(timeCell).time : date.time;
    if (timeCell && !time) return invalidField('time', timeCell, 'is not a time of day');

    // Spreadsheets write midnight for a date that has no time.
    const isTimed = time && (time.minutes > 0 || time.offset !== undefined);
    const wallClock = date.midnight + (isTimed ? time.minutes : NOON) * MINUTE_MS;
    const startAt = new Date(instantOf(wallClock, time)).toISOString();
    return { startAt, historical: isTimed ? startAt < now : date.midnight < today };
  }

  return (fields: RowFields): ImportedOrder | RowFault | undefined => {
    if (!IMPORT_ORDER_FIELDS.some((field) => fields[field])) return undefined;
    if (!fields.address) return { reason: 'Missing address' };
    if (!fields.date) return { reason: 'Missing date' };

    const address = addressOf(fields);
    if (!jobDraft.shape.address.safeParse(address).success)
      return invalidField('address', address, 'is too long');
    const service = fields.service?.join(', ') ?? UNNAMED_ORDER;
    if (!serviceName.safeParse(service).success)
      return invalidField('service', service, 'is too long');

    const start = readStart(fieldText(fields.date), fieldText(fields.time));
    if ('reason' in start) return start;
    const [amountCell = ''] = fields.amount ?? [];
    const amount = readAmount(amountCell);
    if (typeof amount !== 'number') return invalidField('amount', amountCell, amount.fault);
    const named = fieldText(fields.currency).toUpperCase();
    if (named in CURRENCIES && named !== currency) {
      return invalidField('amount', `${amountCell} ${named}`, `is not in ${currency}`);
    }

    const isCancelled =
      fields.cancelled ?? fields.status?.some((cell) => CANCELLED.test(`${cell}`));
    const liveStage = start.historical ? 'delivered' : 'pending';
    return { address, service, amount, stage: isCancelled ? 'cancelled' : liveStage, ...start };
  };
}
