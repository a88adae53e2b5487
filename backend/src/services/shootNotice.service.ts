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

const isClientsDoing = (tx: CompanyContext) => 'client' in tx;

const listOwners = async (tx: CompanyContext) => (await listMembers(tx)).filter(isOwner);

/** Where and when, and what either was if it has changed. */
function showShoot({ company }: CompanyContext, job: JobRow, before = job) {
  const facts = ({ address, startAt }: JobRow) => [address, showWhen(startAt, company.timeZone)];
  const is = facts(job);
  const was = facts(before).filter((fact) => !is.includes(fact));
  return is.join(', ') + (was.length > 0 ? ` (was ${was.join(', ')})` : '');
}

/** What a change means for one member's own schedule. */
function crewNews(memberId: string, before: JobRow | undefined, job: JobRow) {
  const [had, has] = [before, job].map((shoot) => crewOf(shoot) === memberId);
  if (!has) {
    if (!had) return undefined;
    return job.stage === 'cancelled' ? 'Shoot cancelled' : 'Shoot taken off your schedule';
  }
  if (!had)
    return before?.stage === 'cancelled' ? 'Shoot back on your schedule' : 'New shoot for you';
  if (before?.startAt !== job.startAt) return 'Shoot moved';
  return before.address === job.address ? undefined : 'Shoot address changed';
}

/** Tells photographers when a coming shoot is given to them, taken away, or at a new time or place. */
export async function tellPhotographers(
  tx: CompanyContext,
  before: JobRow | undefined,
  job: JobRow,
) {
  if (job.endAt <= tx.now()) return;
  for (const memberId of new Set([crewOf(before), crewOf(job)])) {
    const title = memberId && crewNews(memberId, before, job);
    if (!title) continue;
    // An owner hears of it as what the client did.
    if (isClientsDoing(tx) && (await listOwners(tx)).some(({ id }) => id === memberId)) continue;
    await notify(tx, [memberId], {
      kind: job.stage === 'cancelled' ? 'cancellation' : 'shoot',
      title,
      body: showShoot(tx, job, memberId === crewOf(before) ? before : job),
      path: `/jobs/${job.id}`,
      urgent: true,
    });
  }
}

function ownPart(ownerId: string, before: JobRow | undefined, job: JobRow) {
  if (crewOf(job) === ownerId) return '. Yours to shoot.';
  return crewOf(before) === ownerId ? '. Off your schedule.' : '';
}

async function tellWhatClientDid(
  tx: CompanyContext,
  change: BookingChange,
  before: JobRow | undefined,
  job: JobRow,
) {
  for (const owner of await listOwners(tx)) {
    await notifyMember(tx, owner, {
      kind: change === 'cancelled' ? 'cancellation' : 'booking',
      title: `${job.clientName} ${change} a shoot`,
      body: showShoot(tx, job, before) + ownPart(owner.id, before, job),
      path: `/jobs/${job.id}`,
      urgent: true,
    });
  }
}

/** Mails a client a calendar entry when a coming shoot of theirs is booked, moved or cancelled. */
export async function tellClients(tx: CompanyContext, before: JobRow | undefined, job: JobRow) {
  // The team tidies imported orders, whose clients were told by the tool that they came from.
  if (job.source === 'import' && !isClientsDoing(tx)) return;

  for (const { change, shoot } of bookingNews(before, job, tx.now())) {
    const { email: to } = await getClient(tx, shoot.clientId);
    const sequence = await bookingModel.takeCalendarSequence(tx, job.id);
    await queueMail(tx, bookingLetter(tx, shoot, { to, change, sequence, before }));
    if (isClientsDoing(tx)) await tellWhatClientDid(tx, change, before, job);
  }
}
