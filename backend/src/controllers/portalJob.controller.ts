import { changeDeadline, minutesBetween, portalJobStatusOf, type PortalJob } from '@dormer/domain';
import type { CompanyContext } from '../context';
import type { ClientJobRow } from '../models/clientJob.model';

/** A job for its client. The contract's `portalJob` schema drops what is only the team's. */
export const showPortalJob = (ctx: CompanyContext, row: ClientJobRow): PortalJob => ({
  ...row,
  serviceIds: row.lines.flatMap((line) => line.serviceId ?? []),
  durationMin: minutesBetween(row.startAt, row.endAt),
  status: portalJobStatusOf(row),
  changeUntil: changeDeadline(row, ctx.company, ctx.now()),
});
