import { isOwner, showWhen } from '@dormer/domain';
import type { ClientContext } from '../context';
import { bookingLetter, type BookingChange } from '../mails/booking.mail';
import type { JobRow } from '../models/job.model';
import { queueMail } from './mail.service';
import { listMembers } from './member.service';
import { notify } from './notify.service';

/** Mails the client a calendar entry, and tells the owners what the client did. */
export async function tellOfBooking(tx: ClientContext, change: BookingChange, job: JobRow) {
  await queueMail(tx, bookingLetter(tx, change, job));
  for (const owner of (await listMembers(tx)).filter(isOwner)) {
    await notify(tx, [owner.id], {
      kind: 'booking',
      title: `${tx.client.name} ${change} a shoot`,
      body: `${job.address}, ${showWhen(job.startAt, tx.company.timeZone)}`,
      path: `/jobs/${job.id}`,
      // The job's photographer has had a push of their own.
      urgent: owner.id !== job.photographerId,
    });
  }
}
