import { isTransient, plural, problemOf, type PortalJob } from '@dormer/domain';
import { mdiCheck } from '@mdi/js';
import { Button } from '../../components/Button';
import { SignInForm } from '../../components/SignInForm';
import { Loaded } from '../../components/States';
import { Sheet } from '../../components/Sheet';
import { Notice } from '../../components/Surfaces';
import { useClient } from '../../hooks/useRead';
import { useStorefront } from '../../hooks/useStorefront';
import { perform } from '../../services/api';
import { OrderSummary } from '../../components/OrderSummary';
import type { Booking, Order } from './useBooking';

interface Props {
  booking: Booking;
  order: Order;
  onBooked(job: PortalJob): void;
}

export default function ReviewSheet({ booking, order, onBooked }: Props) {
  const { changeCutoffHours } = useStorefront();
  const cutoff = changeCutoffHours > 0 ? `${plural(changeCutoffHours, 'hour')} before it` : 'it';

  async function confirm() {
    const { lines, durationMin, ...draft } = order;
    const { conversationId } = booking.chat;
    try {
      onBooked(await perform('confirmBooking', { ...draft, conversationId }));
    } catch (error) {
      const problem = problemOf(error);
      if (isTransient(problem) || problem.code === 'NOT_SIGNED_IN') throw error;
      booking.showRefusal(problem);
    }
  }

  return (
    <Sheet title="Review your booking" onClose={booking.closeReview}>
      <OrderSummary order={order} />
      <Loaded from={useClient()}>
        {(client) =>
          client ? (
            <>
              <p className="small muted">
                Booking as {client.name} ({client.email}). There is nothing to pay today. You can
                reschedule or cancel online until {cutoff} starts.
              </p>
              <Button icon={mdiCheck} onClick={confirm}>
                Confirm
              </Button>
            </>
          ) : (
            <>
              <Notice tone="brand">Verify your e-mail to confirm. There is no password.</Notice>
              <SignInForm askName />
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}
