import * as desk from '../controllers/bookingDesk.controller';
import { route } from './route';

export const bookingDeskRoutes = [
  route('listSkippedServices', desk.listSkipped),
  route('setSkippedServices', desk.setSkipped),
  route('getConversation', desk.conversation),
];
