import { planAt } from '@dormer/domain';
import { requestPortalCode, signInToPortal } from '../services/auth.service';
import { updateClient } from '../services/client.service';
import { listActiveServices } from '../services/service.service';
import { endSession, renewSession } from '../services/session.service';
import { logoUrl } from '../utils/addresses';
import type { Controller } from './controller';
import { sessionCookie } from './sessionCookie';

export const storefront: Controller<'getStorefront'> = async (ctx) => ({
  ...ctx.company,
  logoUrl: logoUrl(ctx),
  services: await listActiveServices(ctx),
  takingBookings: planAt(ctx.company, ctx.now()) !== 'expired',
  hasAssistant: ctx.assistant !== undefined,
});

export const signIn: Controller<'signInClient'> = async (ctx, { email, name, code }, http) => {
  if (!code) {
    await requestPortalCode(ctx, email, name);
    return {};
  }
  return sessionCookie(ctx, ctx.company.id, http).keep(
    await signInToPortal(ctx, email, code, name),
  );
};

export const renew: Controller<'renewClientSession'> = async (ctx, _, http) => {
  const cookie = sessionCookie(ctx, ctx.company.id, http);
  return cookie.keep(await renewSession(ctx, ctx.company.id, cookie.token));
};

export const signOut: Controller<'signOutClient'> = async (ctx, _, http) => {
  const cookie = sessionCookie(ctx, ctx.company.id, http);
  await endSession(ctx, cookie.token);
  cookie.clear();
};

export const me: Controller<'getOwnClient'> = (ctx) => ctx.client;

export const update: Controller<'updateOwnClient'> = (ctx, { slug: _, ...details }) =>
  updateClient(ctx, { ...details, id: ctx.client.id });
