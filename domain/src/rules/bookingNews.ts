import type { Job } from '../schemas/job.schema';

export type BookingChange = 'booked' | 'rescheduled' | 'updated' | 'cancelled';

type Booking = Pick<Job, 'clientId' | 'stage' | 'startAt' | 'address'>;

/** What a change means for clients' calendars. Each `shoot` is the job as its client knows it. */
export function bookingNews<J extends Booking>(before: J | undefined, job: J, now: string) {
  const isComing = ({ stage, startAt }: J) => stage === 'pending' && startAt > now;
  const holderOf = (shoot?: J) => (shoot?.stage === 'cancelled' ? undefined : shoot?.clientId);
  const news: { change: BookingChange; shoot: J }[] = [];

  if (!before || holderOf(before) !== holderOf(job)) {
    if (before) news.push({ change: 'cancelled', shoot: before });
    news.push({ change: 'booked', shoot: job });
  } else if (before.startAt !== job.startAt) {
    news.push({ change: 'rescheduled', shoot: job });
  } else if (before.address !== job.address) {
    news.push({ change: 'updated', shoot: job });
  }
  return news.filter(({ shoot }) => isComing(shoot));
}
