import { countUnread, getNotification, listInbox, markRead } from '../services/inbox.service';
import type { Controller } from './controller';

export const list: Controller<'listNotifications'> = listInbox;

export const unread: Controller<'countUnreadNotifications'> = countUnread;

export const get: Controller<'getNotification'> = (ctx, { id }) => getNotification(ctx, id);

export const readOne: Controller<'markNotificationRead'> = (ctx, { id }) => markRead(ctx, id);

export const readAll: Controller<'markInboxRead'> = (ctx) => markRead(ctx);
