import { reportMissedDeadlines } from '../services/editQueue.service';
import { onSchedule } from './worker';

export const taskWorkers = [
  onSchedule('report_missed_deadlines', '* * * * *', reportMissedDeadlines),
];
