import {
  countUnreadMessages,
  getThread,
  listMessages,
  listThreads,
  markThreadRead,
  sendMessage,
} from '../services/message.service';
import type { Controller } from './controller';

export const threads: Controller<'listThreads'> = listThreads;

export const thread: Controller<'getThread'> = (ctx, { threadId }) => getThread(ctx, threadId);

export const countUnread: Controller<'countUnreadMessages'> = countUnreadMessages;

export const list: Controller<'listMessages'> = listMessages;

export const send: Controller<'sendMessage'> = sendMessage;

export const markRead: Controller<'markThreadRead'> = markThreadRead;
