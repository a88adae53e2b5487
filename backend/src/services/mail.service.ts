import { isUndeliverable, type Mail } from '../adapters/mail.adapter';
import type { Context } from '../context';
import { enqueue, type Work } from './write';

export const sendMailWork: Work<Mail> = { name: 'send_mail' };

/**
 * Sends once the transaction commits, retrying while the mail server is away. The queue holds
 * JSON, so a mail with a binary attachment needs work of its own that builds it.
 */
export const queueMail = (tx: Context, mail: Mail) => enqueue(tx, sendMailWork, mail);

/** Gives up on an address that the mail server refuses for good. Any other failure is thrown. */
export const unlessUndeliverable = (ctx: Context, sending: Promise<unknown>) =>
  sending.catch((error: unknown) => {
    if (!isUndeliverable(error)) throw error;
    ctx.log.warn('The mail server refused an address');
  });
