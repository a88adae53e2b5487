import {
  canShoot,
  moveProblem,
  nextStage,
  readinessProblem,
  Refusal,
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
  // An imported order that is moved is being worked on again.
  const moved = await saveJob(tx, job, { stage: to, historical: false });
  await stageEventModel.insert(tx, {
    jobId: job.id,
    fromStage: job.stage,
    toStage: to,
    byMemberId,
    at: tx.now(),
  });
  return moved;
}

/** A cancelled job goes back to where it was, or to pending, if its slot is still free. */
async function prepareRestore(tx: CompanyContext, job: JobRow, to: Stage) {
  await holdSchedule(tx);
  const cancelledFrom = (await listStageEvents(tx, job.id)).at(-1)?.from ?? 'pending';
  if (to !== 'pending' && to !== cancelledFrom) {
    throw new Refusal('STAGE_SKIPPED', `This job can only be restored to ${cancelledFrom}.`);
  }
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
      (to === nextStage(job.stage) && to !== 'shot'
        ? readinessProblem(to, await jobModel.progressOf(tx, id))
        : undefined);
    if (problem) throw Refusal.of(problem);

    const ready = job.stage === 'cancelled' ? await prepareRestore(tx, job, to) : job;
    return recordMove(tx, ready, to, tx.member.id);
  });
}
