import * as job from '../controllers/portalJob.controller';
import type { Limit } from '../middleware/limit.middleware';
import { slotLimit } from './portalBooking.routes';
import { route } from './route';

// Each move mails the client and the crew.
const moveLimit: Limit = { name: 'reschedules-per-caller', max: 100, minutes: 60 };

export const portalJobRoutes = [
  route('listOwnJobs', job.list),
  route('listDaysToMoveTo', job.days, slotLimit),
  route('rescheduleOwnJob', job.reschedule, moveLimit),
  route('cancelOwnJob', job.cancel),
  route('setOwnAccessNotes', job.setAccessNotes, { name: 'access notes', max: 100, minutes: 60 }),
];
