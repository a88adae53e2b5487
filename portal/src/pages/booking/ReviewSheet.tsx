import { changeDeadline, isTransient, problemOf, withContact } from '@dormer/domain';
import { useState } from 'react';
import { SignInForm } from '../../components/SignInForm';
import { Loaded } from '../../components/States';
import { Sheet } from '../../components/Sheet';
import { Notice } from '../../components/Surfaces';
import { useClient } from '../../hooks/useClient';
import { useStorefront } from '../../hooks/useStorefront';
import { perform } from '../../services/api';
import { OrderSummary } from '../../components/OrderSummary';
import { whenText } from '../../utils/dates';
import type { Confirmation } from './Booked';
import { ConfirmAsClient } from './ConfirmAsClient';
import type { Booking, Review } from './useBooking';

interface Props {
  booking: Booking;
  review: Review;
  onBooked(confirmation: Confirmation): void;
}

export function ReviewSheet({ booking, review: { order, writeKey }, onBooked }: Props) {
  const company = useStorefront();
  const [now] = useState(() => new Date().toISOString());
  const deadline = changeDeadline({ ...order, stage: 'pending' }, company, now);
  const terms = deadline
    ? `You can reschedule or cancel online until ${whenText(deadline, company.timeZone)}.`
    : withContact('This shoot is soon, so it cannot be rescheduled or cancelled online.', company);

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
            <ConfirmAsClient client={client} terms={terms} onConfirm={confirm} />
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
