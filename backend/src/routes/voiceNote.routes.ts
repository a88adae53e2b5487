import * as voiceNote from '../controllers/voiceNote.controller';
import { route } from './route';

export const voiceNoteRoutes = [
  route('addVoiceNote', voiceNote.add),
  route('playVoiceNote', voiceNote.play),
];
