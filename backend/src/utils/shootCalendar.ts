import { ICalCalendar } from 'ical-generator';
import type { MemberContext } from '../context';
import type { JobRow } from '../models/job.model';
import { teamAppUrl } from './addresses';

const REFRESH_SECONDS = 60 * 60;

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
export const shootCalendar = (ctx: MemberContext, shoots: JobRow[]) =>
  new ICalCalendar({
    // The library does not escape the name, so a line break would start a property of its own.
    name: `${ctx.company.name.replace(/\s+/g, ' ')} shoots`,
    prodId: { company: 'Dormer', product: 'Schedule' },
    ttl: REFRESH_SECONDS,
    events: shoots.map((job) => eventOf(ctx, job)),
  }).toString();
