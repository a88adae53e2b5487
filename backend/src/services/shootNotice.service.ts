import { bookingNews, isOwner, showWhen, type BookingChange } from '@dormer/domain';
import type { CompanyContext } from '../context';
import { bookingLetter } from '../mails/booking.mail';
import * as bookingModel from '../models/booking.model';
import type { JobRow } from '../models/job.model';
import { getClient } from './client.service';
import { queueMail } from './mail.service';
import { listMembers } from './memberLookup.service';
import { notify, notifyMember } from './notify.service';

const crewOf = (job?: JobRow) => (job?.stage === 'cancelled' ? null : job?.photographerId);

const aboutShoot = ({ company }: CompanyContext, job: JobRow) => ({
  body: `${job.address}, ${showWhen(job.startAt, company.timeZone)}`,
  path: `/jobs/${job.id}`,
});

/** Tells photographers when a coming shoot is given to them, taken away, or at a new time or place. */
export async function tellPhotographers(
  tx: CompanyContext,
  before: JobRow | undefined,
  job: JobRow,
) {
  if (job.endAt <= tx.now()) return;
  const tell = (memberId: string, title: string) =>
    notify(tx, [memberId], {
      kind: 'shoot',
      title,
      ...aboutShoot(tx, job),
      urgent: true,
    });

  const [was, is] = [crewOf(before), crewOf(job)];
  if (was && was !== is)
    await tell(
      was,
      job.stage === 'cancelled' ? 'Shoot cancelled' : 'Shoot taken off your schedule',
    );
  if (is && was !== is) await tell(is, 'New shoot for you');
  else if (is && before?.startAt !== job.startAt) await tell(is, 'Shoot moved');
  else if (is && before?.address !== job.address) await tell(is, 'Shoot address changed');
}

async function tellWhatClientDid(tx: CompanyContext, change: BookingChange, job: JobRow) {
  for (const owner of (await listMembers(tx)).filter(isOwner)) {
    await notifyMember(tx, owner, {
      kind: 'booking',
      title: `${job.clientName} ${change} a shoot`,
      ...aboutShoot(tx, job),
      // The job's photographer has had a push of their own.
      urgent: owner.id !== job.photographerId,
    });
  }
}

/** Mails a client a calendar entry when a coming shoot of theirs is booked, moved or cancelled. */
export async function tellClients(tx: CompanyContext, before: JobRow | undefined, job: JobRow) {
  const isClientsDoing = 'client' in tx;
  // The team tidies imported orders, whose clients were told by the tool that they came from.
  if (job.source === 'import' && !isClientsDoing) return;

  for (const { change, shoot } of bookingNews(before, job, tx.now())) {
    const { email: to } = await getClient(tx, shoot.clientId);
    const sequence = await bookingModel.takeCalendarSequence(tx, job.id);
    await queueMail(tx, bookingLetter(tx, shoot, { to, change, sequence }));
    if (isClientsDoing) await tellWhatClientDid(tx, change, shoot);
  }
}
