import {
  changeDeadline,
  lineLabel,
  orderRows,
  showWhen,
  showZone,
  type BookingChange,
} from '@dormer/domain';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { CompanyContext } from '../context';
import type { JobRow } from '../models/job.model';
import { portalUrl } from '../utils/addresses';
import { clientLetter } from './letter';

const OPENINGS: Record<BookingChange, string> = {
  booked: 'Thank you. Open the attachment to add the shoot to your calendar.',
  rescheduled: 'Here is the new time. Open the attachment to update your calendar.',
  updated: 'The address has changed. Open the attachment to update your calendar.',
  cancelled: 'This shoot is off our schedule. Open the attachment to update your calendar.',
};

interface Mailing {
  to: string;
  change: BookingChange;
  sequence: number;
  before?: JobRow;
}

/** Each of a job's entries has one id and a growing sequence, so it replaces the one before. */
function calendarEntry(ctx: CompanyContext, job: JobRow, { change, sequence }: Mailing) {
  const calendar = ical({
    prodId: { company: ctx.company.portalSlug, product: 'bookings' },
    method: ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    id: job.id,
    sequence,
    stamp: ctx.now(),
    start: job.startAt,
    end: job.endAt,
    summary: `${ctx.company.name}: ${job.lines.map(lineLabel).join(', ')}`,
    location: job.address,
    url: `${portalUrl(ctx)}/jobs/${job.id}`,
    status: change === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return { filename: 'shoot.ics', contentType: 'text/calendar', content: calendar.toString() };
}

export function bookingLetter(ctx: CompanyContext, job: JobRow, mailing: Mailing) {
  const { to, change, before = job } = mailing;
  const { timeZone } = ctx.company;
  const when = (at: string) => `${showWhen(at, timeZone)} ${showZone(at, timeZone)}`;
  const deadline = change !== 'cancelled' && changeDeadline(job, ctx.company, ctx.now());
  // What a newly booked job was before may be another client's business.
  const known = change === 'booked' ? job : before;
  const withFormer = (is: string, was: string) => (is === was ? is : `${is}\n(was ${was})`);
  return clientLetter(ctx, {
    to,
    subject: `Shoot ${change}: ${job.address}`,
    heading: `Your shoot is ${change}`,
    paragraphs: [OPENINGS[change]],
    rows: [
      { label: 'Where', value: withFormer(job.address, known.address) },
      { label: 'When', value: withFormer(when(job.startAt), when(known.startAt)) },
      ...(change === 'cancelled' ? [] : orderRows(job, ctx.company)),
    ],
    button: { label: 'See this job', path: `/jobs/${job.id}` },
    footnote: deadline ? `You can reschedule or cancel online until ${when(deadline)}.` : undefined,
    attachments: [calendarEntry(ctx, job, mailing)],
  });
}
