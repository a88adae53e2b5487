import type { Job, JobFilter } from '@dormer/domain';
import { usePages } from '../../hooks/useRead';
import { later } from '../../navigation/later';
import { EmptyState } from '../common/States';
import { JobCard } from '../jobs/JobCard';

const PagedList = later((rest) => rest.PagedList<Job>);

export function CancelledJobs({ filter }: { filter: JobFilter }) {
  const jobs = usePages(
    'listJobs',
    { ...filter, history: !!filter.history, stage: 'cancelled' },
    { keepPrevious: true },
  );
  return (
    <PagedList
      from={jobs}
      renderItem={(job) => <JobCard job={job} />}
      empty={
        <EmptyState
          icon="calendar-remove-outline"
          title="No cancelled jobs"
          message="A job that is cancelled is kept here, and can be restored."
        />
      }
    />
  );
}
