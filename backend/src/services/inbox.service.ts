import { addMinutes, DAY_MINUTES, found, type Paging } from '@dormer/domain';
import type { Context, MemberContext } from '../context';
import * as notificationModel from '../models/notification.model';
import { announce, write } from './write';

const KEPT_MINUTES = 90 * DAY_MINUTES;

export const listInbox = (ctx: MemberContext, paging: Paging) =>
  notificationModel.page(ctx, ctx.member.id, paging);

export const countUnread = (ctx: MemberContext) =>
  notificationModel.countUnread(ctx, ctx.member.id);

export const getNotification = async (ctx: MemberContext, id: string) =>
  found(await notificationModel.find(ctx, ctx.member.id, id), 'notification');

/** One of the caller's notifications or, without `id`, all of them. */
export function markRead(ctx: MemberContext, id?: string) {
  const memberId = ctx.member.id;
  return write(ctx, async (tx) => {
    if (id) await getNotification(tx, id);
    await notificationModel.markRead(tx, memberId, tx.now(), id);
    await announce(tx, 'notification.read', {}, { memberId });
  });
}

export const clearOldNotifications = (ctx: Context) =>
  notificationModel.removeBefore(ctx, addMinutes(ctx.now(), -KEPT_MINUTES));
