import { showMoney, type PortalJob, type PortalJobCard } from '@dormer/domain';
import { mdiCalendarOutline, mdiCameraOutline, mdiHomeOutline, mdiImageEditOutline } from '@mdi/js';
import { Address } from '../../components/Address';
import { Icon } from '../../components/Icon';
import { Fact } from '../../components/Surfaces';
import { useStorefront } from '../../hooks/useStorefront';
import { dayOfMonthText, monthText, whenText } from '../../utils/dates';
import styles from './JobCard.module.css';
import { JobStatus } from './JobStatus';

export function UpcomingJobCard({ job }: { job: PortalJob }) {
  const { timeZone } = useStorefront();
  return (
    <>
      <div className="inline">
        <p aria-hidden className={styles.leaf}>
          {monthText(job.startAt, timeZone)}
          <strong>{dayOfMonthText(job.startAt, timeZone)}</strong>
        </p>
        <Address as="h3">{job.address}</Address>
      </div>
      <JobFacts job={job} />
    </>
  );
}

export function PastJobCard({ job }: { job: PortalJobCard }) {
  return (
    <>
      {job.coverUrl ? (
        <img alt="" loading="lazy" src={job.coverUrl} className={styles.picture} />
      ) : (
        <div className={styles.picture}>
          <Icon path={job.status === 'editing' ? mdiImageEditOutline : mdiHomeOutline} size={48} />
        </div>
      )}
      <Address as="h3">{job.address}</Address>
      <JobFacts job={job} />
    </>
  );
}

function JobFacts({ job }: { job: PortalJob }) {
  const { timeZone, currency } = useStorefront();
  return (
    <>
      <Fact icon={mdiCalendarOutline}>{whenText(job.startAt, timeZone)}</Fact>
      {job.lines.length > 0 && (
        <Fact icon={mdiCameraOutline}>{job.lines.map(({ name }) => name).join(', ')}</Fact>
      )}
      <div className="inline wrap spread">
        <JobStatus status={job.status} />
        {job.status !== 'cancelled' && <strong>{showMoney(job.quoteTotal, currency)}</strong>}
      </div>
    </>
  );
}
