import { retireConversations } from '../services/conversation.service';
import { onSchedule } from './worker';

export const bookingWorkers = [
  onSchedule('retire_conversations', '32 * * * *', retireConversations),
];
