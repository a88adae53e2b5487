import { mdiCalendarRemoveOutline } from '@mdi/js';
import { lazy, Suspense } from 'react';
import { useLocation } from 'wouter';
import { useHistoryState } from 'wouter/use-browser-location';
import { LinkButton } from '../../components/Button';
import { EmptyState, Skeleton } from '../../components/States';
import { Page } from '../../components/Surfaces';
import { useClient } from '../../hooks/useClient';
import { useStorefront } from '../../hooks/useStorefront';
import { Booked, type Confirmation } from './Booked';
import { BookingForm } from './BookingForm';
import styles from './BookingPage.module.css';
import { ContactButtons } from '../../components/ContactButtons';
import { Hero } from './Hero';
import { ReviewSheet } from './ReviewSheet';
import { RunningQuote } from './RunningQuote';
import { useBooking } from './useBooking';

// If the chat's script cannot be fetched, the form carries on without it.
const ChatPanel = lazy(() => import('./ChatPanel').catch(() => ({ default: () => <></> })));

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
  const [, navigate] = useLocation();
  const client = useClient();
  const booked = useHistoryState<{ booked?: Confirmation } | null>()?.booked;

  function finish(confirmation: Confirmation) {
    booking.clear();
    navigate('/', { replace: true, state: { booked: confirmation } });
  }

  if (booked && client.isPending) return <Skeleton />;
  // The history outlasts a sign-out.
  if (booked && booked.job.clientId === client.data?.id) return <Booked {...booked} />;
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
      {booking.inReview && (
        <ReviewSheet booking={booking} review={booking.inReview} onBooked={finish} />
      )}
    </Page>
  );
}
