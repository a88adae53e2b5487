import { showWhen } from '@dormer/domain';
import type { CompanyContext } from '../context';
import type { JobRow } from '../models/job.model';
import { notify } from './notify.service';

const crewOf = (job?: JobRow) => (job?.stage === 'cancelled' ? null : job?.photographerId);

/** Tells photographers when a coming shoot is given to them, moved or taken away. */
export async function tellPhotographers(
  tx: CompanyContext,
  before: JobRow | undefined,
  job: JobRow,
) {
  if (job.endAt <= tx.now()) return;
  const tell = (memberId: string, title: string) =>
    notify(tx, [memberId], {
      kind: 'shoot',
      title,
      body: `${job.address}, ${showWhen(job.startAt, tx.company.timeZone)}`,
      path: `/jobs/${job.id}`,
      urgent: true,
    });

  const [was, is] = [crewOf(before), crewOf(job)];
  if (was && was !== is)
    await tell(
      was,
      job.stage === 'cancelled' ? 'Shoot cancelled' : 'Shoot taken off your schedule',
    );
  if (is && was !== is) await tell(is, 'New shoot for you');
  else if (is && before?.startAt !== job.startAt) await tell(is, 'Shoot moved');
}
