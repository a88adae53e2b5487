import { escape, ICalCalendar } from 'ical-generator';
import type { MemberContext } from '../context';
import type { JobRow } from '../models/job.model';
import { teamAppUrl } from '../utils/addresses';

const MAX_LINE_BYTES = 75;
/** At most 74 bytes, since a character takes up to four. */
const LINE_PART = /[ -~]{19,74}|.{1,18}/gsu;

// The library's own folding makes a TextEncoder for each character, and takes a second a megabyte.
const fold = (line: string) =>
  Buffer.byteLength(line) > MAX_LINE_BYTES ? line.match(LINE_PART)?.join('\r\n ') : line;

function eventOf(ctx: MemberContext, job: JobRow) {
  const crew = job.photographerName ?? 'No photographer';
  const url = `${teamAppUrl(ctx)}/jobs/${job.id}`;
  return {
    id: job.id,
    start: job.startAt,
    end: job.endAt,
    stamp: job.updatedAt,
    lastModified: job.updatedAt,
    summary: `${job.photographerId === ctx.member.id ? 'Shoot' : crew}: ${job.address}`,
    location: job.address,
    description: [job.lines.map(({ name }) => name).join(', '), job.clientName, url].join('\n'),
    url,
  };
}

/** Shoots as iCalendar. Another company's servers keep a copy, so it has no access notes or prices. */
export function shootCalendar(ctx: MemberContext, shoots: JobRow[]) {
  const events = new ICalCalendar({ events: shoots.map((job) => eventOf(ctx, job)) }).events();
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Dormer//Schedule//EN',
    `X-WR-CALNAME:${escape(ctx.company.name, false)} shoots`,
    'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
    'X-PUBLISHED-TTL:PT1H',
    ...events.flatMap((event) => event.toString().trimEnd().split('\r\n')),
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${fold(line)}\r\n`).join('');
}
