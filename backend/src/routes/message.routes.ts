import * as message from '../controllers/message.controller';
import type { Limit } from '../middleware/limit.middleware';
import { route } from './route';

const perDevice: Limit = {
  name: 'messages-per-device',
  max: 600,
  minutes: 1,
  by: (req) => req.get('Authorization') ?? '',
};

export const messageRoutes = [
  route('listThreads', message.threads),
  route('getThread', message.thread),
  route('countUnreadMessages', message.countUnread),
  route('listMessages', message.list),
  route('sendMessage', message.send, perDevice),
  route('markThreadRead', message.markRead),
];
