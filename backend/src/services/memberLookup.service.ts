// It imports no other service, so that every service can import it.
import { found } from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as memberModel from '../models/member.model';

export const listMembers = memberModel.list;
export const findMember = memberModel.find;

export const getMember = async (ctx: CompanyContext, id: string, soughtAs = 'team member') =>
  found(await findMember(ctx, id), soughtAs);
