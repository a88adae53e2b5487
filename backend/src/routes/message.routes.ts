import * as message from '../controllers/message.controller';
import { route } from './route';

export const messageRoutes = [
  route('listThreads', message.threads),
  route('getThread', message.thread),
  route('countUnreadMessages', message.countUnread),
  route('listMessages', message.list),
  route('sendMessage', message.send),
  route('markThreadRead', message.markRead),
];
