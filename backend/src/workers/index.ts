import { briefingWorkers } from './briefing.worker';
import { housekeepingWorkers } from './housekeeping.worker';
import { invoiceWorkers } from './invoice.worker';
import { mailWorkers } from './mail.worker';
import { mediaWorkers } from './media.worker';
import { taskWorkers } from './task.worker';

export const workers = [
  ...mailWorkers,
  ...housekeepingWorkers,
  ...briefingWorkers,
  ...mediaWorkers,
  ...taskWorkers,
  ...invoiceWorkers,
];
