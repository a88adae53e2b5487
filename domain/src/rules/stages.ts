import type { Problem } from '../api/refusal';
import { PIPELINE_STAGES, type Stage } from '../schemas/job.schema';
import type { Role } from '../schemas/member.schema';

export const STAGE_LABELS: Record<Stage, string> = {
  pending: 'Pending',
  shot: 'Shot',
  edited: 'Edited',
  invoiced: 'Invoiced',
  delivered: 'Delivered',
  cancelled: 'Cancelled',
};

export const JOB_CHANGED: Problem = {
  code: 'JOB_CHANGED',
  message: 'Job changed elsewhere; refreshed',
};

const rank = (stage: Stage) => (PIPELINE_STAGES as readonly Stage[]).indexOf(stage);

export const nextStage = (stage: Stage) =>
  stage === 'cancelled' ? undefined : PIPELINE_STAGES[rank(stage) + 1];

/** Work in hand is listed soonest first, and finished work latest first. */
export const listOrderOf = (stage?: Stage) =>
  stage === undefined || stage === 'delivered' || stage === 'cancelled' ? 'desc' : 'asc';

/** Why this role cannot make this move, whatever state the job's work is in. */
export function moveProblem(role: Role, from: Stage, to: Stage): Problem | undefined {
  if (from === to) {
    return { code: 'SAME_STAGE', message: `This job is already ${to}.` };
  }
  const ownerOnly = (what: string) =>
    role === 'owner' ? undefined : { code: 'NOT_ALLOWED', message: `Only an owner can ${what}.` };
  if (from === 'cancelled' || to === 'cancelled') return ownerOnly('cancel or restore a job');
  if (rank(to) < rank(from)) return ownerOnly('move a job back');
  if (to === nextStage(from)) return undefined;
  return {
    code: 'STAGE_SKIPPED',
    message: `Jobs move forward one stage at a time. Move this one to ${nextStage(from)} first.`,
  };
}

interface JobProgress {
  hasOpenEdits: boolean;
  hasSentInvoice: boolean;
  hasPublishedFiles: boolean;
}

interface Requirement {
  code: string;
  lack: string;
  isMet: (progress: JobProgress) => boolean;
}

const REQUIREMENTS: Partial<Record<Stage, Requirement>> = {
  edited: { code: 'EDITS_NOT_DONE', lack: 'edits not done', isMet: (job) => !job.hasOpenEdits },
  invoiced: {
    code: 'INVOICE_NOT_SENT',
    lack: 'no invoice has been sent',
    isMet: (job) => job.hasSentInvoice,
  },
  delivered: {
    code: 'NOTHING_PUBLISHED',
    lack: 'no file is published',
    isMet: (job) => job.hasPublishedFiles,
  },
};

/** Whether a job's progress has any bearing on a move into this stage. */
export const hasRequirement = (stage: Stage) => stage in REQUIREMENTS;

/** What the job still lacks to move forward into a stage. */
export function readinessProblem(to: Stage, progress: JobProgress): Problem | undefined {
  const requirement = REQUIREMENTS[to];
  if (!requirement || requirement.isMet(progress)) return undefined;
  return { code: requirement.code, message: `Cannot move to ${to}: ${requirement.lack}.` };
}

interface CancelledJob extends JobProgress {
  historical: boolean;
  stageEvents: { from: Stage }[];
}

/** A cancelled job may return to any stage that it had reached, and is still ready for. */
export function restoreProblem(job: CancelledJob, to: Stage): Problem | undefined {
  const cancelledFrom = job.stageEvents.at(-1)?.from ?? 'pending';
  if (rank(to) > rank(cancelledFrom)) {
    return {
      code: 'STAGE_SKIPPED',
      message: `This job can be restored no further than ${cancelledFrom}.`,
    };
  }
  // Imported history was delivered elsewhere.
  return job.historical && to === 'delivered' ? undefined : readinessProblem(to, job);
}

export const furthestRestore = (job: CancelledJob) =>
  PIPELINE_STAGES.findLast((to) => !restoreProblem(job, to));
