import { changeDeadline, isTransient, problemOf } from '@dormer/domain';
import { mdiCheck } from '@mdi/js';
import { useState } from 'react';
import { useAccountLayer } from '../../components/AccountSheet';
import { Button } from '../../components/Button';
import { SignInForm } from '../../components/SignInForm';
import { Loaded } from '../../components/States';
import { Sheet, SheetFoot } from '../../components/Sheet';
import { Notice } from '../../components/Surfaces';
import { useClient } from '../../hooks/useClient';
import { useStorefront } from '../../hooks/useStorefront';
import { perform } from '../../services/api';
import { OrderSummary } from '../../components/OrderSummary';
import { whenText } from '../../utils/dates';
import type { Confirmation } from './Booked';
import type { Booking, Review } from './useBooking';

interface Props {
  booking: Booking;
  review: Review;
  onBooked(confirmation: Confirmation): void;
}

export function ReviewSheet({ booking, review: { order, writeKey }, onBooked }: Props) {
  const company = useStorefront();
  const account = useAccountLayer();
  const [now] = useState(() => new Date().toISOString());
  const deadline = changeDeadline({ ...order, stage: 'pending' }, company, now);

  async function confirm() {
    const { lines, durationMin, ...draft } = order;
    const { conversationId } = booking.chat;
    try {
      const job = await perform('confirmBooking', { ...draft, conversationId }, writeKey);
      const isEarlier = job.startAt !== order.startAt || job.quoteTotal !== order.quoteTotal;
      onBooked({ job, isEarlier });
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
              <hr />
              <div className="inline wrap spread">
                <div className="small">
                  <strong>Booking as {client.name}</strong>
                  <p className="muted">{client.email}</p>
                </div>
                <Button kind="outlined" onClick={() => account.open(true)}>
                  Change name
                </Button>
              </div>
              <p className="small muted">
                There is nothing to pay today.{' '}
                {deadline
                  ? `You can reschedule or cancel online until ${whenText(deadline, company.timeZone)}.`
                  : 'This shoot is soon, so to reschedule or cancel it you will need to contact us.'}
              </p>
              <SheetFoot>
                <Button icon={mdiCheck} onClick={confirm}>
                  Confirm
                </Button>
              </SheetFoot>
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
