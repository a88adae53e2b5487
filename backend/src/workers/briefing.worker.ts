import { briefCompany, briefCompanyWork, queueBriefings } from '../services/briefingRun.service';
import { onCompanyWork, onSchedule } from './worker';

export const briefingWorkers = [
  // Every time zone's 07:00 falls on a quarter of an hour in UTC.
  onSchedule('queue_briefings', '*/15 * * * *', queueBriefings),
  onCompanyWork(briefCompanyWork, briefCompany),
];
