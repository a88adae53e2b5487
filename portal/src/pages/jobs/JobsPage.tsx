import { showMoney, type PortalJob } from '@dormer/domain';
import { mdiCalendarOutline, mdiCameraOutline, mdiPlus } from '@mdi/js';
import { LinkButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState, Loaded } from '../../components/States';
import { Fact, Page } from '../../components/Surfaces';
import { usePages } from '../../hooks/useRead';
import { useStorefront } from '../../hooks/useStorefront';
import { whenText } from '../booking/days';
import { JobStatus } from './JobStatus';

const linkOf = ({ id }: PortalJob) => `/jobs/${id}`;

function JobCard({ job }: { job: PortalJob }) {
  const { timeZone, currency } = useStorefront();
  return (
    <>
      <h3>{job.address}</h3>
      <Fact icon={mdiCalendarOutline}>{whenText(job.startAt, timeZone)}</Fact>
      {job.lines.length > 0 && (
        <Fact icon={mdiCameraOutline}>{job.lines.map(({ name }) => name).join(', ')}</Fact>
      )}
      <div className="inline spread">
        <JobStatus status={job.status} />
        {job.status !== 'cancelled' && <strong>{showMoney(job.quoteTotal, currency)}</strong>}
      </div>
    </>
  );
}

export default function JobsPage() {
  const { takingBookings } = useStorefront();
  const upcoming = usePages('listOwnJobs', { when: 'upcoming', limit: 20 });
  const past = usePages('listOwnJobs', { when: 'past', limit: 20 });
  const hasNone = upcoming.data?.length === 0 && past.data?.length === 0;
  const book = takingBookings && (
    <LinkButton href="/" icon={mdiPlus}>
      New shoot
    </LinkButton>
  );

  const heading = (
    <div className="inline spread">
      <h1>My jobs</h1>
      {!hasNone && book}
    </div>
  );
  const list = (title: string, from: typeof past, empty: string) => (
    <section aria-label={title} className="stack">
      <h2 className="muted">{title}</h2>
      <CardList from={from} linkOf={linkOf} empty={<p className="muted">{empty}</p>}>
        {(job) => <JobCard job={job} />}
      </CardList>
    </section>
  );

  return (
    <Page title="My jobs" heading={heading}>
      <Loaded from={upcoming}>
        {() =>
          hasNone ? (
            <EmptyState
              icon={mdiCameraOutline}
              title="No shoots yet"
              message="Your shoots, and then their photos, will be here."
            >
              {book}
            </EmptyState>
          ) : (
            <>
              {list('Upcoming', upcoming, 'You have no shoots coming up.')}
              {list('Past', past, 'Finished shoots and their photos will be here.')}
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
