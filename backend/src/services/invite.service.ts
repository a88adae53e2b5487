import { randomInt } from 'node:crypto';
import {
  addMinutes,
  DAY_MINUTES,
  found,
  planAt,
  plural,
  Refusal,
  type Parsed,
} from '@dormer/domain';
import type { AccountContext, MemberContext } from '../context';
import { teamLetter } from '../mails/letter';
import * as inviteModel from '../models/invite.model';
import { asCompany } from './caller.service';
import { queueMail } from './mail.service';
import { addMember } from './member.service';
import { announce, write } from './write';

const INVITE_DAYS = 7;
const MAX_OPEN_INVITES = 1000;
// Without the letters and digits that are mistaken for each other.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 10;

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');

export const listInvites = (ctx: MemberContext) => inviteModel.listOpen(ctx, ctx.now());

export function createInvite(ctx: MemberContext, draft: Parsed<'createInvite'>) {
  return write(ctx, async (tx) => {
    if ((await listInvites(tx)).length >= MAX_OPEN_INVITES) {
      const most = plural(MAX_OPEN_INVITES, 'open invite');
      throw new Refusal('TOO_MANY_INVITES', `A company can have at most ${most}.`);
    }
    const code = newCode();
    const expiresAt = addMinutes(tx.now(), INVITE_DAYS * DAY_MINUTES);
    const invite = await inviteModel.insert(tx, { ...draft, code, expiresAt });
    if (invite.email) {
      const letter = teamLetter(tx, {
        to: invite.email,
        subject: `Join ${tx.company.name} on Dormer`,
        paragraphs: [
          `${tx.member.name} has invited you to the team as ${invite.role}. Your invite code is:`,
        ],
        code,
        button: { label: 'Join the team', path: `/?invite=${code}` },
        footnote: `The code works once, for ${INVITE_DAYS} days.`,
      });
      await queueMail(tx, letter);
    }
    await announce(tx, 'invite.updated', {}, 'owners');
    return invite;
  });
}

export function revokeInvite(ctx: MemberContext, id: string) {
  return write(ctx, async (tx) => {
    found(await inviteModel.remove(tx, id), 'invite');
    await announce(tx, 'invite.updated', {}, 'owners');
  });
}

export function acceptInvite(ctx: AccountContext, typedCode: string) {
  return write(ctx, async (tx) => {
    const code = typedCode.replace(/[\s-]/g, '').toUpperCase();
    const invite = await inviteModel.take(tx, code, tx.now());
    if (!invite) {
      throw Refusal.ofField(
        'NOT_FOUND',
        'code',
        'That code is wrong, used or expired. Ask the owner for a new one.',
      );
    }
    const inCompany = await asCompany(tx, invite.companyId);
    if (planAt(inCompany.company, tx.now()) === 'expired') {
      throw new Refusal(
        'TRIAL_EXPIRED',
        `The trial of ${inCompany.company.name} has ended. You can join once it has a plan.`,
      );
    }
    const member = await addMember(inCompany, tx.account, invite.role);
    await announce(inCompany, 'invite.updated', {}, 'owners');
    return { company: inCompany.company, member };
  });
}
