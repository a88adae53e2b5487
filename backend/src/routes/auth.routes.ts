import type { Request } from 'express';
import * as auth from '../controllers/auth.controller';
import type { Limit } from '../middleware/limit.middleware';
import { route } from './route';

const bodyOf = (req: Request) => (req.body ?? {}) as { email?: unknown; code?: unknown };
const asksForCode = (req: Request) => bodyOf(req).code === undefined;

function addressOf(req: Request) {
  const { email } = bodyOf(req);
  return typeof email === 'string' ? email.trim().toLowerCase() : '';
}

// The limits per caller leave room for a whole office behind one address.
export const signInLimits: Limit[] = [
  { name: 'codes-per-caller', max: 300, minutes: 15, when: asksForCode },
  { name: 'codes-per-address', max: 8, minutes: 15, when: asksForCode, by: addressOf },
  { name: 'codes-per-address-daily', max: 40, minutes: 24 * 60, when: asksForCode, by: addressOf },
  { name: 'tries-per-caller', max: 600, minutes: 15, when: (req) => !asksForCode(req) },
];

export const authRoutes = [
  route('signUp', auth.signUp, ...signInLimits.map(({ when: _, ...always }) => always)),
  route('signIn', auth.signIn, ...signInLimits),
  route('renewSession', auth.renew),
  route('signOut', auth.signOut),
  route('getMe', auth.me),
  route('deleteAccount', auth.leave),
];
