import { isOwner } from '@dormer/domain';
import type { CompanyContext, MemberContext } from '../context';
import type { MemberRow } from '../models/member.model';
import * as notificationModel from '../models/notification.model';
import { listMembers } from './memberLookup.service';
import { announce, enqueue, type Work } from './write';

export interface Notice {
  kind:
    'briefing' | 'booking' | 'cancellation' | 'shoot' | 'task' | 'invoice' | 'time_off' | 'mail';
  title: string;
  /** Never access notes. */
  body: string;
  /** The address in the team app that it opens. */
  path: string;
  /** What cannot wait is also handed to the push channel. */
  urgent?: boolean;
}

export const pushWork: Work<Notice & { memberId: string }> = { name: 'push' };

export async function notifyMember(
  tx: CompanyContext,
  { id: memberId, pushEnabled }: MemberRow,
  { urgent = false, ...notice }: Notice,
) {
  const { id } = await notificationModel.insert(tx, { ...notice, memberId, createdAt: tx.now() });
  const pushed = urgent && pushEnabled;
  if (pushed) await enqueue(tx, pushWork, { ...notice, memberId });
  await announce(tx, 'notification.created', { notificationId: id, pushed }, { memberId });
}

/** Puts a notice in members' inboxes. Nobody is told of what they did themselves. */
export async function notify(
  tx: CompanyContext | MemberContext,
  to: string[] | 'owners',
  notice: Notice,
) {
  const actorId = 'member' in tx ? tx.member.id : undefined;
  for (const member of await listMembers(tx)) {
    const isNamed = to === 'owners' ? isOwner(member) : to.includes(member.id);
    if (isNamed && member.id !== actorId) await notifyMember(tx, member, notice);
  }
}
