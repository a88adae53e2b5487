import { blockedByPlan, planAt, Refusal, type Contract, type Role } from '@dormer/domain';
import type { Request } from 'express';
import type { AccountContext, ClientContext, Context, MemberContext } from '../context';
import { asAccount, asClient, asCompany, asMember, asPortal } from '../services/caller.service';
import { findMember } from '../services/memberLookup.service';
import { TEAM_REALM } from '../services/session.service';
import { linkExpired, readAccessToken, readSignedLink } from '../utils/signing';

type Caller = Context & Partial<AccountContext & MemberContext & ClientContext>;

async function asOneOf(ctx: Context, roles: readonly Role[], token?: string) {
  const caller = await asMember(ctx, readAccessToken(ctx, TEAM_REALM, token).subject);
  if (!caller) throw new Refusal('NOT_ALLOWED', 'You are not a member of a company.');
  if (!roles.includes(caller.member.role))
    throw new Refusal('NOT_ALLOWED', 'Your role does not allow that. Ask an owner.');
  return caller;
}

/** A member's addresses end with their role. */
async function asLinkHolder(base: Context, url: string) {
  const { companyId, memberId, role } = readSignedLink(base, url);
  const ctx = await asCompany(base, companyId);
  if (memberId && (await findMember(ctx, memberId))?.role !== role) throw linkExpired();
  return ctx;
}

/** Finds out who is calling, and refuses them unless the contract lets them. */
export async function admit(ctx: Context, { access }: Contract, req: Request): Promise<Caller> {
  const token = /^Bearer (.+)$/i.exec(req.get('Authorization') ?? '')?.[1];
  switch (access) {
    case 'anyone':
      return ctx;
    case 'account':
      return asAccount(ctx, token);
    case 'link':
      return asLinkHolder(ctx, req.originalUrl);
    case 'visitor':
    case 'client': {
      const portal = await asPortal(ctx, String(req.params.slug));
      return token || access === 'client' ? asClient(portal, token) : portal;
    }
    default:
      return asOneOf(ctx, access, token);
  }
}

export function checkPlan({ company, member, now }: Caller, contract: Contract) {
  if (!company || !blockedByPlan(contract, planAt(company, now()))) return;
  throw new Refusal(
    'TRIAL_EXPIRED',
    member
      ? 'The trial has ended, so Dormer is read-only. Subscribe to make changes.'
      : `${company.name} is not taking bookings or changes online at the moment.`,
  );
}

/** The same for an account before and after it joins a company. */
export const subjectOf = ({ account, member, client }: Caller) =>
  account?.id ?? member?.authSubject ?? client?.id;
