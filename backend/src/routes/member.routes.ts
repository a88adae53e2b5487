import type { Request } from 'express';
import * as invite from '../controllers/invite.controller';
import * as member from '../controllers/member.controller';
import { route } from './route';

const isMailed = (req: Request) => !!(req.body as { email?: unknown } | undefined)?.email;

export const memberRoutes = [
  route('listMembers', member.list),
  route('updateMember', member.update),
  route('removeMember', member.remove),
  route('listInvites', invite.list),
  route('createInvite', invite.create, { name: 'invites', max: 200, minutes: 60, when: isMailed }),
  route('revokeInvite', invite.revoke),
  route('acceptInvite', invite.accept, { name: 'invite-tries', max: 600, minutes: 15 }),
];
