import { DAY_MINUTES, isOwner, plural } from '@dormer/domain';
import { isUndeliverable, type Mail } from '../adapters/mail.adapter';
import type { CompanyContext, Context } from '../context';
import { listMembers } from './memberLookup.service';
import { notifyMember } from './notify.service';
import { countUse, type Rate } from './rateLimit.service';
import { enqueue, type Work } from './write';

export const sendMailWork: Work<Mail> = { name: 'send_mail' };

const COMPANY_MAIL: Rate = { name: 'company mail', max: 5000, minutes: DAY_MINUTES };

/**
 * Sends once the transaction commits, retrying while the mail server is away. The queue holds
 * JSON, so a mail with a binary attachment needs work of its own that builds it. Past a company's
 * daily number the mail is left out, since a booking matters more than its confirmation.
 */
export async function queueMail(tx: CompanyContext, mail: Mail) {
  const count = await countUse(tx, COMPANY_MAIL, tx.company.id);
  if (count <= COMPANY_MAIL.max) await enqueue(tx, sendMailWork, mail);
  else if (count === COMPANY_MAIL.max + 1) await reportPause(tx);
}

async function reportPause(tx: CompanyContext) {
  for (const owner of (await listMembers(tx)).filter(isOwner)) {
    await notifyMember(tx, owner, {
      kind: 'mail',
      title: 'E-mail is paused for up to a day',
      body: `You have sent ${plural(COMPANY_MAIL.max, 'e-mail')} in a day. Meanwhile, bookings, galleries and invites are not mailed.`,
      path: '/',
    });
  }
}

/** Gives up on an address that the mail server refuses for good. Any other failure is thrown. */
export const unlessUndeliverable = (ctx: Context, sending: Promise<unknown>) =>
  sending.catch((error: unknown) => {
    if (!isUndeliverable(error)) throw error;
    ctx.log.warn('The mail server refused an address');
  });
