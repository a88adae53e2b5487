import type { PortalJob } from '@dormer/domain';
import { mdiCalendarRemoveOutline } from '@mdi/js';
import { lazy, Suspense, useState } from 'react';
import { LinkButton } from '../../components/Button';
import { EmptyState } from '../../components/States';
import { Page } from '../../components/Surfaces';
import { useStorefront } from '../../hooks/useStorefront';
import { Booked } from './Booked';
import { BookingForm } from './BookingForm';
import styles from './BookingPage.module.css';
import { ContactButtons } from '../../components/ContactButtons';
import { Hero } from './Hero';
import { RunningQuote } from './RunningQuote';
import { useBooking } from './useBooking';

// If the chat's script cannot be fetched, the form carries on without it.
const ChatPanel = lazy(() => import('./ChatPanel').catch(() => ({ default: () => <></> })));
const ReviewSheet = lazy(() => import('./ReviewSheet'));

export function BookingPage() {
  const { name, takingBookings, services } = useStorefront();
  if (takingBookings && services.some(({ addOn }) => !addOn)) return <OpenForBooking />;
  return (
    <Page title="Book a shoot" heading={null}>
      <EmptyState
        icon={mdiCalendarRemoveOutline}
        title="Online booking is closed"
        message={`${name} is not taking bookings online at the moment.`}
      >
        <ContactButtons />
        <LinkButton kind="text" href="/jobs">
          See my jobs
        </LinkButton>
      </EmptyState>
    </Page>
  );
}

function OpenForBooking() {
  const { hasAssistant } = useStorefront();
  const booking = useBooking();
  const [booked, setBooked] = useState<PortalJob>();

  function finish(job: PortalJob) {
    booking.clear();
    setBooked(job);
    window.scrollTo(0, 0);
  }

  if (booked) return <Booked job={booked} onBookAnother={() => setBooked(undefined)} />;
  return (
    <Page title="Book a shoot" heading={<Hero />} width="wide">
      <div className={styles.columns} data-with-chat={hasAssistant}>
        {hasAssistant && (
          <div className={styles.chat}>
            <Suspense fallback={<div className={styles.chatToCome} />}>
              <ChatPanel booking={booking} />
            </Suspense>
          </div>
        )}
        <div className={`stack ${styles.form}`}>
          <BookingForm booking={booking} />
        </div>
        <RunningQuote booking={booking} />
      </div>
      <Suspense>
        {booking.inReview && (
          <ReviewSheet booking={booking} order={booking.inReview} onBooked={finish} />
        )}
      </Suspense>
    </Page>
  );
}
