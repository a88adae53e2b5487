import { wholeList } from '@dormer/domain';
import { acceptInvite, createInvite, listInvites, revokeInvite } from '../services/invite.service';
import { showMembership } from './company.controller';
import type { Controller } from './controller';

export const list: Controller<'listInvites'> = async (ctx) => wholeList(await listInvites(ctx));

export const create: Controller<'createInvite'> = createInvite;

export const revoke: Controller<'revokeInvite'> = (ctx, { id }) => revokeInvite(ctx, id);

export const accept: Controller<'acceptInvite'> = async (ctx, { code }) =>
  showMembership({ ...ctx, ...(await acceptInvite(ctx, code)) });
