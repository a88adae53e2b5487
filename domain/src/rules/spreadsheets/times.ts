export interface SheetTime {
  /** Since midnight. */
  minutes: number;
  /** Minutes ahead of UTC, if the cell names a zone. */
  offset?: number;
  /** "EST", if the offset comes from such a name. */
  zoneName?: string;
}

// prettier-ignore
const ZONE_HOURS: Record<string, number> = {
  z: 0, utc: 0, gmt: 0, bst: 1, cet: 1, cest: 2, aest: 10, aedt: 11, nzst: 12, nzdt: 13,
  edt: -4, est: -5, cdt: -5, cst: -6, mdt: -6, mst: -7, pdt: -7, pst: -8, akdt: -8, akst: -9, hst: -10,
};

/** A time at the end of a cell: "14:15:00", "2.15 p.m.", "14h15", "1 - 2pm EDT", "18:15+02:00". */
const TIME = new RegExp(
  [
    '(?:^|[\\s,@]|(?<=\\d)t)(?<hour>\\d\\d?)',
    '(?:[:h.](?<minute>\\d\\d)(?::\\d\\d(?:[.,]\\d+)?)?|(?=(?: ?[-–] ?[\\d:]+)? ?[ap]\\.? ?m))',
    '(?: ?(?<half>[ap])\\.?(?: ?m\\.?)?| uhr)?',
    '(?:(?: [-–] | to |–|-(?=[\\d:]+ ?[ap])|(?<=(?:^| )\\d\\d?:\\d\\d)-)(?<endHour>\\d\\d?)(?::\\d\\d)? ?(?:(?<endHalf>[ap])\\.?m\\.?)?)?',
    `(?: ?\\(?(?<zone>${Object.keys(ZONE_HOURS).join('|')})?`,
    '(?:(?<sign>[+-])(?<zoneHour>\\d\\d?):?(?<zoneMinute>\\d\\d)?(?: \\([a-z ]+)?)?\\)?)?$',
  ].join(''),
);

type Parts = Partial<Record<string, string>>;

function hourOf({ hour, half, endHour, endHalf }: Parts) {
  const written = Number(hour);
  if (written > 12 || !(half ?? endHalf)) return written;
  // "11 - 1 pm" starts in the morning, and "1 - 2 pm" does not.
  const isAfternoon = half ? half === 'p' : endHalf === 'p' && written % 12 <= Number(endHour) % 12;
  return (written % 12) + (isAfternoon ? 12 : 0);
}

function offsetOf({ zone, sign, zoneHour, zoneMinute = '0' }: Parts) {
  if (sign) return Number(`${sign}1`) * (Number(zoneHour) * 60 + Number(zoneMinute));
  return zone ? (ZONE_HOURS[zone] ?? 0) * 60 : undefined;
}

/** Takes the time, if there is a real one, off the end of a cell. Of a span, it gives the start. */
export function splitOffTime(cell: string): { rest: string; time?: SheetTime } {
  const match = TIME.exec(cell.toLowerCase());
  const parts: Parts = match?.groups ?? {};
  const [hour, minute] = [hourOf(parts), Number(parts.minute ?? 0)];
  if (!match || hour > 23 || minute > 59) return { rest: cell };
  const offset = offsetOf(parts);
  // Programs write "GMT" for UTC, wherever they are.
  const zoneName = offset && !parts.sign ? parts.zone?.toUpperCase() : undefined;
  return {
    rest: cell.slice(0, match.index),
    time: { minutes: hour * 60 + minute, offset, zoneName },
  };
}
