import {
  endOfDay,
  isDay,
  PIPELINE_STAGES,
  startOfDay,
  wholeList,
  type JobFilter,
  type Parsed,
} from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as jobModel from '../models/job.model';

/** A filter's days are the company's, and both are included. */
const spanOf = ({ company }: CompanyContext, { from, to }: JobFilter) => ({
  from: from && isDay(from) ? startOfDay(from, company.timeZone) : from,
  to: to && isDay(to) ? endOfDay(to, company.timeZone) : to,
});

export const listJobs = (ctx: CompanyContext, filter: Parsed<'listJobs'>) =>
  jobModel.page(ctx, { history: true, ...filter, ...spanOf(ctx, filter) });

export async function getPipeline(ctx: CompanyContext, input: Parsed<'getPipeline'>) {
  const filter = { ...input, ...spanOf(ctx, input) };
  const counts = await jobModel.countByStage(ctx, filter);
  return Promise.all(
    PIPELINE_STAGES.map(async (stage) => {
      const count = counts.find((each) => each.stage === stage)?.count ?? 0;
      const page = count > 0 ? await jobModel.page(ctx, { ...filter, stage }) : wholeList([]);
      return { stage, count, ...page };
    }),
  );
}
