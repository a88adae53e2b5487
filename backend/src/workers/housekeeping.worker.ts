import { clearOldBriefings } from '../services/briefingRun.service';
import { retireConversations } from '../services/conversation.service';
import { clearExpired } from '../services/expiry.service';
import { clearOldImports } from '../services/import.service';
import { clearOldNotifications } from '../services/inbox.service';
import { clearGivenUpWork } from '../services/operations.service';
import { clearAbandonedUploads, removeFolderWork } from '../services/storedFile.service';
import { onSchedule, onWork } from './worker';

export const housekeepingWorkers = [
  onWork(removeFolderWork, (ctx, { folder }) => ctx.storage.removeFolder(folder)),
  onSchedule('clear_expired', '17 * * * *', clearExpired),
  onSchedule('clear_old_briefings', '22 4 * * *', clearOldBriefings),
  onSchedule('clear_old_notifications', '22 * * * *', clearOldNotifications),
  onSchedule('clear_old_imports', '32 * * * *', clearOldImports),
  onSchedule('retire_conversations', '32 * * * *', retireConversations),
  onSchedule('clear_abandoned_uploads', '47 * * * *', clearAbandonedUploads),
  onSchedule('clear_given_up_work', '7 3 * * *', clearGivenUpWork),
];
