import * as feed from '../controllers/calendarFeed.controller';
import * as schedule from '../controllers/schedule.controller';
import { route } from './route';

export const scheduleRoutes = [
  route('getScheduleMonth', schedule.month),
  route('getScheduleDay', schedule.day),
  route('checkSchedule', schedule.check),
  route('listAvailability', schedule.listHours),
  route('updateAvailability', schedule.updateHours),
  route('addTimeOff', schedule.addTimeOff),
  route('removeTimeOff', schedule.removeTimeOff),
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
