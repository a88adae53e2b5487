import * as portal from '../controllers/portal.controller';
import { signInLimits } from './auth.routes';
import { route } from './route';

export const portalRoutes = [
  route('getStorefront', portal.storefront),
  route('signInClient', portal.signIn, ...signInLimits),
  route('renewClientSession', portal.renew),
  route('signOutClient', portal.signOut),
  route('getOwnClient', portal.me),
  route('updateOwnClient', portal.update),
];
