import type { Company } from '../schemas/company.schema';
import type { Job } from '../schemas/job.schema';
import type { PortalJobStatus } from '../schemas/portalJob.schema';
import { addMinutes } from './instants';

export const PORTAL_JOB_LABELS: Record<PortalJobStatus, string> = {
  booked: 'Booked',
  editing: 'In editing',
  ready: 'Photos ready',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

/** Publishing is what shows a client their files, whatever the stage. */
export function portalJobStatusOf({
  stage,
  hasPublishedFiles,
}: Pick<Job, 'stage'> & { hasPublishedFiles: boolean }): PortalJobStatus {
  if (hasPublishedFiles) return 'ready';
  if (stage === 'cancelled') return 'cancelled';
  if (stage === 'pending') return 'booked';
  return stage === 'delivered' ? 'completed' : 'editing';
}

/** Until when the client may reschedule or cancel, or null if they no longer may. */
export function changeDeadline(
  { stage, startAt }: Pick<Job, 'stage' | 'startAt'>,
  { changeCutoffHours }: Pick<Company, 'changeCutoffHours'>,
  now: string,
) {
  const deadline = addMinutes(startAt, -60 * changeCutoffHours);
  return stage === 'pending' && now <= deadline ? deadline : null;
}

/** The cut-off does not apply, since a door code often comes on the day. */
export const takesAccessNotes = ({ stage }: Pick<Job, 'stage'>) => stage === 'pending';

const FROM_CLIENT = 'Latest from the client: ';

/** A job's access notes once the client has changed their part. Nothing of the team's is lost. */
export function withClientsNotes(notes: string | null, was: string | null, is: string | null) {
  const theirs = was ? [FROM_CLIENT + was, was] : [];
  const teams = theirs
    .reduce((rest, lines) => rest.replace(`\n${lines}\n`, '\n'), `\n${notes ?? ''}\n`)
    .trim();
  if (!teams) return is;
  return is ? `${teams}\n${FROM_CLIENT}${is}` : teams;
}
