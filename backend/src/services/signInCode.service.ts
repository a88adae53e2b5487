import { randomInt } from 'node:crypto';
import { addMinutes, DAY_MINUTES, Refusal } from '@dormer/domain';
import { isUndeliverable, type Mail } from '../adapters/mail.adapter';
import { logFault } from '../config/logger';
import type { Context } from '../context';
import * as sessionModel from '../models/session.model';
import { digest } from '../utils/signing';
import { checkRate, type Rate } from './rateLimit.service';

export const CODE_MINUTES = 10;
const MAX_TRIES = 5;
const CODE_RATES: Rate[] = [
  { name: 'codes-per-address', max: 8, minutes: 15 },
  { name: 'codes-per-address-daily', max: 40, minutes: DAY_MINUTES },
];

const hashOf = (ctx: Context, email: string, code: string) => digest(ctx, 'code', email + code);
const refuse = (message: string) => Refusal.ofField('NOT_SIGNED_IN', 'code', message);
const wrongCode = () => refuse('That code is not right. Check the latest e-mail.');

export async function issueCode(ctx: Context, realm: string, email: string, name?: string) {
  for (const rate of CODE_RATES) await checkRate(ctx, rate, `${realm} ${email}`);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const saved = await sessionModel.saveCode(ctx, {
    realm,
    email,
    name,
    codeHash: hashOf(ctx, email, code),
    expiresAt: addMinutes(ctx.now(), CODE_MINUTES),
  });
  return { code, name: saved.name };
}

/** Not queued: someone is waiting for it, and the queue would hold the code unhashed. */
export async function mailCode(ctx: Context, mail: Mail) {
  try {
    await ctx.mailer.send(mail);
  } catch (error) {
    if (isUndeliverable(error)) {
      throw Refusal.ofField(
        'INVALID_INPUT',
        'email',
        'That address takes no mail. Check its spelling.',
      );
    }
    logFault(ctx.log, 'Could not mail a sign-in code', error);
    throw new Refusal(
      'MAIL_UNAVAILABLE',
      'The e-mail could not be sent. Check the address, and try again in a minute.',
    );
  }
}

/** Uses a code up. Call it outside a transaction, or a wrong try would not be counted. */
export async function redeemCode(ctx: Context, realm: string, email: string, code: string) {
  const issued = await sessionModel.countTry(ctx, { realm, email });
  if (!issued) throw wrongCode();
  if (issued.expiresAt <= ctx.now()) throw refuse('That code has expired. Ask for a new one.');
  if (issued.tries > MAX_TRIES) throw refuse('Too many wrong tries. Ask for a new code.');

  const taken = await sessionModel.takeCode(ctx, { realm, email }, hashOf(ctx, email, code));
  if (!taken) throw wrongCode();
  return { name: taken.name ?? email.slice(0, email.indexOf('@')) };
}
