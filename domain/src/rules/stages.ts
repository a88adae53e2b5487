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

/** What the job still lacks to move forward into a stage. */
export function readinessProblem(to: Stage, progress: JobProgress): Problem | undefined {
  const lacking = (code: string, reason: string) => ({
    code,
    message: `Cannot move to ${to}: ${reason}.`,
  });
  if (to === 'edited' && progress.hasOpenEdits) return lacking('EDITS_NOT_DONE', 'edits not done');
  if (to === 'invoiced' && !progress.hasSentInvoice) {
    return lacking('INVOICE_NOT_SENT', 'no invoice has been sent');
  }
  if (to === 'delivered' && !progress.hasPublishedFiles) {
    return lacking('NOTHING_PUBLISHED', 'no file is published');
  }
  return undefined;
}
