import * as feed from '../controllers/calendarFeed.controller';
import { route } from './route';

export const calendarFeedRoutes = [
  route('getCalendarFeed', feed.get),
  route('createCalendarFeed', feed.create),
  route('revokeCalendarFeed', feed.revoke),
  // Counted by feed, because Google fetches everyone's from a few addresses.
  route('readCalendarFeed', feed.read, {
    name: 'calendar-feed',
    max: 240,
    minutes: 60,
    by: (req) => String(req.params.id).toLowerCase(),
  }),
];
