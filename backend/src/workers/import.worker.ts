import { clearOldImports } from '../services/import.service';
import { onSchedule } from './worker';

export const importWorkers = [onSchedule('clear_old_imports', '32 * * * *', clearOldImports)];
