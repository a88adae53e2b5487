import type { Request } from 'express';
import * as assistant from '../controllers/portalAssistant.controller';
import { route } from './route';

const portalOf = (req: Request) => String(req.params.slug).trim().toLowerCase();

export const portalAssistantRoutes = [
  route(
    'chatToBook',
    assistant.chat,
    { name: 'chat-per-caller', max: 60, minutes: 10 },
    { name: 'chat-per-portal', max: 1000, minutes: 60, by: portalOf },
  ),
];
