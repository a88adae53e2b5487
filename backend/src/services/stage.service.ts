import {
  canShoot,
  furthestRestore,
  hasRequirement,
  moveProblem,
  nextStage,
  readinessProblem,
  Refusal,
  restoreProblem,
  type Parsed,
  type Stage,
} from '@dormer/domain';
import type { CompanyContext, MemberContext } from '../context';
import * as jobModel from '../models/job.model';
import type { JobRow } from '../models/job.model';
import * as stageEventModel from '../models/stageEvent.model';
import { checkFresh, checkNoClash, getJob, holdSchedule, saveJob } from './job.service';
import { findMember } from './memberLookup.service';
import { write } from './write';

export const listStageEvents = stageEventModel.listForJob;

/** Puts a job in a stage, with no check. `byMemberId` is null when a client did it. */
export async function recordMove(
  tx: CompanyContext,
  job: JobRow,
  to: Stage,
  byMemberId: string | null,
) {
  // An imported order that is moved back is being worked on again.
  const historical = job.historical && (to === 'cancelled' || to === 'delivered');
  const moved = await saveJob(tx, job, { stage: to, historical });
  await stageEventModel.insert(tx, {
    jobId: job.id,
    fromStage: job.stage,
    toStage: to,
    byMemberId,
    at: tx.now(),
  });
  return moved;
}

const withHistory = async (ctx: CompanyContext, job: JobRow) => ({
  ...job,
  ...(await jobModel.progressOf(ctx, job.id)),
  stageEvents: await listStageEvents(ctx, job.id),
});

export const findRestoreStage = async (ctx: CompanyContext, job: JobRow) =>
  job.stage === 'cancelled' ? furthestRestore(await withHistory(ctx, job)) : undefined;

/** A cancelled job comes back only if its slot is still free. */
async function prepareRestore(tx: CompanyContext, job: JobRow, to: Stage) {
  await holdSchedule(tx);
  const problem = restoreProblem(await withHistory(tx, job), to);
  if (problem) throw Refusal.of(problem);
  if (!job.photographerId) return job;

  const photographer = await findMember(tx, job.photographerId);
  if (to === 'pending' && !(photographer && canShoot(photographer))) {
    return saveJob(tx, job, { photographerId: null });
  }
  await checkNoClash(tx, job);
  return job;
}

export function moveJob(ctx: MemberContext, { id, to, updatedAt }: Parsed<'moveJob'>) {
  return write(ctx, async (tx) => {
    const job = await getJob(tx, id);
    checkFresh(job, updatedAt);

    const problem =
      moveProblem(tx.member.role, job.stage, to) ??
      (to === nextStage(job.stage) && hasRequirement(to)
        ? readinessProblem(to, await jobModel.progressOf(tx, id))
        : undefined);
    if (problem) throw Refusal.of(problem);

    const ready = job.stage === 'cancelled' ? await prepareRestore(tx, job, to) : job;
    return recordMove(tx, ready, to, tx.member.id);
  });
}
