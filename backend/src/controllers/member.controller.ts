import { isOwner, wholeList, type Member } from '@dormer/domain';
import type { MemberContext } from '../context';
import type { MemberRow } from '../models/member.model';
import { removeMember, updateMember } from '../services/member.service';
import { listMembers } from '../services/memberLookup.service';
import type { Controller } from './controller';

const showMember = (ctx: MemberContext, { homeBase, ...member }: MemberRow): Member =>
  isOwner(ctx.member) || member.id === ctx.member.id ? { ...member, homeBase } : member;

export const list: Controller<'listMembers'> = async (ctx) =>
  wholeList((await listMembers(ctx)).map((member) => showMember(ctx, member)));

export const update: Controller<'updateMember'> = updateMember;

export const remove: Controller<'removeMember'> = (ctx, { id }) => removeMember(ctx, id);
