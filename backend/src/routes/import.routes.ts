import * as imports from '../controllers/import.controller';
import { route } from './route';

export const importRoutes = [
  route('startImport', imports.start),
  route('previewImport', imports.preview),
  route('commitImport', imports.commit),
  route('downloadRejectedRows', imports.downloadRejected),
];
