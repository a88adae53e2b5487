import * as shareLink from '../controllers/shareLink.controller';
import { route } from './route';

export const shareLinkRoutes = [
  route('listShareLinks', shareLink.list),
  route('createShareLink', shareLink.create),
  route('revokeShareLink', shareLink.revoke),
];
