import * as feed from '../controllers/calendarFeed.controller';
import { route } from './route';

export const calendarFeedRoutes = [
  route('getCalendarFeed', feed.get),
  route('createCalendarFeed', feed.create),
  route('revokeCalendarFeed', feed.revoke),
  route('readCalendarFeed', feed.read),
];
