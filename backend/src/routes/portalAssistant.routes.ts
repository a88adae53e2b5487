import * as assistant from '../controllers/portalAssistant.controller';
import { route } from './route';

export const portalAssistantRoutes = [
  route('chatToBook', assistant.chat, { name: 'chat-per-caller', max: 60, minutes: 10 }),
];
