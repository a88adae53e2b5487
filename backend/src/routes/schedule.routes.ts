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
];
