import type { JobDetail, Stage } from '@dormer/domain';

export type WorkPart = 'pin' | 'voice' | 'reels' | 'sources' | 'edits' | 'finals' | 'invoice';

const ON_SITE: WorkPart[] = ['voice', 'pin', 'reels', 'sources', 'edits', 'finals', 'invoice'];
const EDITING: WorkPart[] = ['edits', 'sources', 'voice', 'finals', 'invoice', 'reels', 'pin'];
const BILLING: WorkPart[] = ['invoice', 'finals', 'edits', 'sources', 'voice', 'reels', 'pin'];
const DELIVERY: WorkPart[] = ['finals', 'invoice', 'edits', 'sources', 'voice', 'reels', 'pin'];

const ORDERS: Record<Stage, WorkPart[]> = {
  pending: ON_SITE,
  shot: EDITING,
  edited: BILLING,
  invoiced: DELIVERY,
  delivered: DELIVERY,
  cancelled: BILLING,
};

/**
 * The parts of a job's work, with what its stage waits for first. An empty part is quiet and comes
 * last, unless it is due now.
 */
export function workOrder(job: JobDetail, memberId: string, hasSources: boolean) {
  const { stage } = job;
  const shoots = job.photographerId === memberId;
  const isOnSite = shoots && stage === 'pending';
  const hasJustShot = shoots && stage === 'shot';
  const standsOut: Record<WorkPart, boolean> = {
    pin: job.lat !== null,
    voice: job.voiceNotes.length > 0 || isOnSite || hasJustShot,
    reels: job.reelScripts.length > 0,
    sources: hasSources || hasJustShot,
    edits: job.editTasks.length > 0 || stage === 'shot',
    finals: job.files.length > 0 || stage === 'invoiced',
    invoice: !!job.invoice || stage === 'edited',
  };
  const parts = ORDERS[stage].map((part) => ({ part, isQuiet: !standsOut[part] }));
  return [...parts.filter(({ isQuiet }) => !isQuiet), ...parts.filter(({ isQuiet }) => isQuiet)];
}
