import * as booking from '../controllers/portalBooking.controller';
import type { Limit } from '../middleware/limit.middleware';
import { route } from './route';

export const slotLimit: Limit = { name: 'slots-per-caller', max: 600, minutes: 1 };

export const portalBookingRoutes = [
  route('listSlots', booking.slots, slotLimit),
  route('listOpenDays', booking.days, slotLimit),
  route('confirmBooking', booking.confirm, slotLimit),
];
