import * as z from 'zod';
import { noInput, noOutput, TEAM, type ContractTable } from '../api/contract';
import { byId, pageOf, paging } from '../schemas/common.schema';
import { inboxItem } from '../schemas/notification.schema';

export const notificationContracts = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'The caller’s inbox, newest first',
    access: TEAM,
    input: z.object(paging),
    output: pageOf(inboxItem),
    topics: ['notification'],
  },
  countUnreadNotifications: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'How many of the caller’s notifications are unread',
    access: TEAM,
    input: noInput,
    output: z.object({ count: z.int() }),
    topics: ['notification'],
  },
  getNotification: {
    method: 'GET',
    path: '/notifications/:id',
    summary: 'One of the caller’s notifications',
    access: TEAM,
    input: byId,
    output: inboxItem,
    topics: ['notification'],
  },
  markNotificationRead: {
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark a notification as read',
    access: TEAM,
    input: byId,
    output: noOutput,
    topics: ['notification'],
    afterTrial: true,
  },
  markInboxRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark all of the caller’s notifications as read',
    access: TEAM,
    input: noInput,
    output: noOutput,
    topics: ['notification'],
    afterTrial: true,
  },
} as const satisfies ContractTable;
