import { clearExpired } from '../services/guard.service';
import { clearAbandonedUploads, removeFolderWork } from '../services/storedFile.service';
import { onSchedule, onWork } from './worker';

export const housekeepingWorkers = [
  onWork(removeFolderWork, (ctx, { folder }) => ctx.storage.removeFolder(folder)),
  onSchedule('clear_expired', '17 * * * *', clearExpired),
  onSchedule('clear_abandoned_uploads', '47 * * * *', clearAbandonedUploads),
];
