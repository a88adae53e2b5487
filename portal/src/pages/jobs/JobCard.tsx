import { isPriced, lineLabel, showMoney, type PortalJobCard } from '@dormer/domain';
import { mdiCalendarOutline, mdiCameraOutline, mdiHomeOutline, mdiImageEditOutline } from '@mdi/js';
import { Address } from '../../components/Address';
import { Icon } from '../../components/Icon';
import { Fact } from '../../components/Surfaces';
import { useStorefront } from '../../hooks/useStorefront';
import { dayOfMonthText, monthText, startText } from '../../utils/dates';
import styles from './JobCard.module.css';
import { JobStatus } from './JobStatus';

/** A coming shoot leads with its day, and any other with its cover. */
function Heading({ job: { address, status, startAt, coverUrl } }: { job: PortalJobCard }) {
  const { timeZone } = useStorefront();
  if (status === 'booked') {
    return (
      <div className="inline">
        <p aria-hidden className={styles.leaf}>
          {monthText(startAt, timeZone)}
          <strong>{dayOfMonthText(startAt, timeZone)}</strong>
        </p>
        <Address as="h3">{address}</Address>
      </div>
    );
  }
  return (
    <>
      {coverUrl ? (
        <img alt="" loading="lazy" src={coverUrl} className={styles.picture} />
      ) : (
        <div className={styles.picture}>
          <Icon path={status === 'editing' ? mdiImageEditOutline : mdiHomeOutline} size={48} />
        </div>
      )}
      <Address as="h3">{address}</Address>
    </>
  );
}

export function JobCard({ job }: { job: PortalJobCard }) {
  const { timeZone, currency } = useStorefront();
  return (
    <>
      <Heading job={job} />
      <Fact icon={mdiCalendarOutline}>{startText(job, timeZone)}</Fact>
      {job.lines.length > 0 && (
        <Fact icon={mdiCameraOutline}>{job.lines.map(lineLabel).join(', ')}</Fact>
      )}
      <div className="inline wrap spread">
        <JobStatus status={job.status} />
        {job.status !== 'cancelled' && isPriced(job) && (
          <strong>{showMoney(job.quoteTotal, currency)}</strong>
        )}
      </div>
    </>
  );
}
