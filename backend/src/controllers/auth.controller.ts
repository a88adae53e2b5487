import { requestTeamCode, signInToTeam } from '../services/auth.service';
import { asMember } from '../services/caller.service';
import { deleteAccount } from '../services/leaving.service';
import { endSession, renewSession, TEAM_REALM } from '../services/session.service';
import { showMembership } from './company.controller';
import type { Controller } from './controller';
import { sessionCookie } from './sessionCookie';

export const signUp: Controller<'signUp'> = (ctx, { email, name }) =>
  requestTeamCode(ctx, email, name);

export const signIn: Controller<'signIn'> = async (ctx, { email, code, cookie }, http) => {
  if (!code) {
    await requestTeamCode(ctx, email);
    return {};
  }
  const tokens = await signInToTeam(ctx, email, code);
  return cookie ? sessionCookie(ctx, TEAM_REALM, http).keep(tokens) : tokens;
};

export const renew: Controller<'renewSession'> = async (ctx, { refreshToken }, http) => {
  if (refreshToken) return renewSession(ctx, TEAM_REALM, refreshToken);
  const cookie = sessionCookie(ctx, TEAM_REALM, http);
  return cookie.keep(await renewSession(ctx, TEAM_REALM, cookie.token));
};

export const signOut: Controller<'signOut'> = async (ctx, { refreshToken }, http) => {
  const cookie = sessionCookie(ctx, TEAM_REALM, http);
  await endSession(ctx, refreshToken ?? cookie.token);
  cookie.clear();
};

export const me: Controller<'getMe'> = async (ctx) => {
  const joined = await asMember(ctx, ctx.account.id);
  return {
    account: ctx.account,
    hasAssistant: ctx.assistant !== undefined,
    ...(joined ? showMembership(joined) : { member: null, company: null }),
  };
};

export const leave: Controller<'deleteAccount'> = deleteAccount;
