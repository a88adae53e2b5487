import * as reelScript from '../controllers/reelScript.controller';
import { route } from './route';

export const reelScriptRoutes = [
  route('draftReelScript', reelScript.draft, { name: 'reel-drafts', max: 100, minutes: 15 }),
  route('createReelScript', reelScript.create),
  route('updateReelScript', reelScript.update),
  route('removeReelScript', reelScript.remove),
];
