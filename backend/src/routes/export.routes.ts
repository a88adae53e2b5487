import * as exporting from '../controllers/export.controller';
import { route } from './route';

export const exportRoutes = [
  route('listExports', exporting.list),
  route('downloadExport', exporting.download),
];
