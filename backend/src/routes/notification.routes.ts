import * as notification from '../controllers/notification.controller';
import { route } from './route';

export const notificationRoutes = [
  route('listNotifications', notification.list),
  route('countUnreadNotifications', notification.unread),
  route('getNotification', notification.get),
  route('markNotificationRead', notification.readOne),
  route('markInboxRead', notification.readAll),
];
