import { changeDeadline, minutesBetween, showMoney, showWhen, showZone } from '@dormer/domain';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import type { ClientContext } from '../context';
import type { JobRow } from '../models/job.model';
import { portalUrl } from '../utils/addresses';
import { clientLetter } from './letter';

const OPENINGS = {
  booked: 'Thank you. Open the attachment to add the shoot to your calendar.',
  rescheduled: 'Here is the new time. Open the attachment to update your calendar.',
  cancelled: 'We have taken this shoot off our schedule, as you asked.',
};

export type BookingChange = keyof typeof OPENINGS;

/** Each of a job's entries has one id and a growing sequence, so it replaces the one before. */
function calendarEntry(ctx: ClientContext, job: JobRow) {
  const calendar = ical({
    prodId: { company: ctx.company.portalSlug, product: 'bookings' },
    method: ICalCalendarMethod.PUBLISH,
  });
  calendar.createEvent({
    id: job.id,
    sequence: Math.ceil(minutesBetween(job.createdAt, job.updatedAt) * 60),
    stamp: ctx.now(),
    start: job.startAt,
    end: job.endAt,
    summary: `${ctx.company.name}: ${job.lines.map(({ name }) => name).join(', ')}`,
    location: job.address,
    url: `${portalUrl(ctx)}/jobs/${job.id}`,
    status: job.stage === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return { filename: 'shoot.ics', contentType: 'text/calendar', content: calendar.toString() };
}

export function bookingLetter(ctx: ClientContext, change: BookingChange, job: JobRow) {
  const { timeZone, currency, taxPercent } = ctx.company;
  const when = (at: string) => `${showWhen(at, timeZone)} ${showZone(at, timeZone)}`;
  const deadline = changeDeadline(job, ctx.company, ctx.now());
  const order = [
    ...job.lines.map(({ name, price }) => ({ label: name, value: showMoney(price, currency) })),
    {
      label: taxPercent > 0 ? 'Total before tax' : 'Total',
      value: showMoney(job.quoteTotal, currency),
      strong: true,
    },
  ];
  return clientLetter(ctx, {
    to: ctx.client.email,
    subject: `Shoot ${change}: ${job.address}`,
    heading: `Your shoot is ${change}`,
    paragraphs: [OPENINGS[change]],
    rows: [
      { label: 'Where', value: job.address },
      { label: 'When', value: when(job.startAt) },
      ...(change === 'cancelled' ? [] : order),
    ],
    button: { label: 'See this job', path: `/jobs/${job.id}` },
    footnote: deadline ? `You can reschedule or cancel online until ${when(deadline)}.` : undefined,
    attachments: [calendarEntry(ctx, job)],
  });
}
