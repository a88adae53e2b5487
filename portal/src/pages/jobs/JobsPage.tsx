import type { PortalJobCard } from '@dormer/domain';
import { mdiCameraOutline, mdiPlus } from '@mdi/js';
import { LinkButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState, Loaded } from '../../components/States';
import { Page } from '../../components/Surfaces';
import { usePages } from '../../hooks/useRead';
import { useStorefront } from '../../hooks/useStorefront';
import { JobCard } from './JobCard';

const linkOf = ({ id }: PortalJobCard) => `/jobs/${id}`;

export function JobsPage() {
  const { takingBookings } = useStorefront();
  const upcoming = usePages('listOwnJobs', { when: 'upcoming', limit: 20 });
  const past = usePages('listOwnJobs', { when: 'past', limit: 20 });
  const both = {
    data: upcoming.data && past.data,
    error: upcoming.error ?? past.error,
    refetch: () => Promise.all([upcoming.refetch(), past.refetch()]),
  };
  const hasNone = upcoming.data?.length === 0 && past.data?.length === 0;
  const hasCancelled = past.data?.some(({ stage }) => stage === 'cancelled');
  const book = takingBookings && (
    <LinkButton href="/" icon={mdiPlus}>
      New shoot
    </LinkButton>
  );

  const heading = (
    <div className="inline wrap spread">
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
    <Page title="My jobs" heading={heading} width="wide">
      <Loaded from={both}>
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
              {list(
                hasCancelled ? 'Past and cancelled' : 'Past',
                past,
                'Finished shoots and their photos will be here.',
              )}
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
