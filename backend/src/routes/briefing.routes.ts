import * as briefing from '../controllers/briefing.controller';
import { route } from './route';

export const briefingRoutes = [route('getBriefing', briefing.get)];
