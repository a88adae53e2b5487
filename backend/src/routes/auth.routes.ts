import type { Request } from 'express';
import * as auth from '../controllers/auth.controller';
import type { Limit } from '../middleware/limit.middleware';
import { route } from './route';

const asksForCode = (req: Request) =>
  (req.body as { code?: unknown } | undefined)?.code === undefined;

// These leave room for a whole office behind one address.
const codes: Limit = { name: 'codes-per-caller', max: 300, minutes: 15 };
export const signInLimits: Limit[] = [
  { ...codes, when: asksForCode },
  { name: 'tries-per-caller', max: 600, minutes: 15, when: (req) => !asksForCode(req) },
];

export const authRoutes = [
  route('signUp', auth.signUp, codes),
  route('signIn', auth.signIn, ...signInLimits),
  route('renewSession', auth.renew),
  route('signOut', auth.signOut),
  route('getMe', auth.me),
  route('deleteAccount', auth.leave),
];
