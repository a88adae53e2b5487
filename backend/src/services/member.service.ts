import {
  canEdit,
  canShoot,
  isOwner,
  Refusal,
  type Account,
  type Parsed,
  type Role,
} from '@dormer/domain';
import type { CompanyContext, MemberContext } from '../context';
import * as feedModel from '../models/calendarFeed.model';
import * as idempotencyModel from '../models/idempotency.model';
import * as inviteModel from '../models/invite.model';
import * as memberModel from '../models/member.model';
import * as notificationModel from '../models/notification.model';
import { holdSchedule, releaseShoots } from './job.service';
import { getMember, listMembers } from './memberLookup.service';
import { releaseTasks } from './task.service';
import { announce, write } from './write';

export async function addMember(tx: CompanyContext, account: Account, role: Role) {
  const added = await memberModel.insert(tx, { authSubject: account.id, name: account.name, role });
  if (!added) throw new Refusal('ALREADY_A_MEMBER', 'Your account already belongs to a company.');
  await announce(tx, 'member.updated', { memberId: added.id });
  await tx.push(tx).register(added.id);
  return getMember(tx, added.id);
}

/** An owner has seen every open invite's code, and their inbox holds the company's figures. */
async function endOwnership(tx: CompanyContext, id: string) {
  await inviteModel.removeAll(tx);
  await announce(tx, 'invite.updated', {}, 'owners');
  await notificationModel.removeAllOf(tx, id);
}

/** Gives a member another role, or none, and hands back the work that they can no longer do. */
async function changeAccess(tx: CompanyContext, id: string, role: Role | null) {
  await holdSchedule(tx);
  const before = await getMember(tx, id);
  const others = (await listMembers(tx)).filter((member) => member.id !== id);
  if (role !== 'owner' && !others.some(isOwner)) {
    throw new Refusal('LAST_OWNER', 'A company needs an owner. Make someone else an owner first.');
  }
  if (isOwner(before)) await endOwnership(tx, id);
  if (!role || !canShoot({ role })) {
    await releaseShoots(tx, id);
    await feedModel.remove(tx, id);
  }
  if (!role || !canEdit({ role })) await releaseTasks(tx, id);
  await memberModel.update(
    tx,
    id,
    role ? { role } : { authSubject: null, homeLat: null, homeLng: null },
  );
  await announce(tx, 'member.access_changed', { memberId: id });
}

export function updateMember(
  ctx: MemberContext,
  { id, role, homeBase, ...rest }: Parsed<'updateMember'>,
) {
  return write(ctx, async (tx) => {
    const before = await getMember(tx, id);
    const newRole = role === before.role ? undefined : role;
    if (!isOwner(tx.member) && (newRole || id !== tx.member.id)) {
      throw new Refusal('NOT_ALLOWED', 'Only an owner can change roles or other people’s details.');
    }
    if (newRole) await changeAccess(tx, id, newRole);
    await memberModel.update(tx, id, {
      ...rest,
      homeLat: homeBase && homeBase.lat,
      homeLng: homeBase && homeBase.lng,
    });
    await announce(tx, 'member.updated', { memberId: id });
    return getMember(tx, id);
  });
}

export function removeMember(ctx: CompanyContext, id: string) {
  return write(ctx, async (tx) => {
    const member = await getMember(tx, id);
    await changeAccess(tx, id, null);
    await idempotencyModel.forgetReplies(tx, member.authSubject);
    return member;
  });
}
