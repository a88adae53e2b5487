import { briefCompany, briefCompanyWork, queueBriefings } from '../services/briefingRun.service';
import { onSchedule, onWork } from './worker';

export const briefingWorkers = [
  // Every time zone's 07:00 falls on a quarter of an hour in UTC.
  onSchedule('queue_briefings', '*/15 * * * *', queueBriefings),
  onWork(briefCompanyWork, (ctx, { companyId }) => briefCompany(ctx, companyId)),
];
