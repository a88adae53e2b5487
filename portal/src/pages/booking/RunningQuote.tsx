import { plural, showMoney } from '@dormer/domain';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Surfaces';
import { useStorefront } from '../../hooks/useStorefront';
import styles from './BookingPage.module.css';
import { OrderSummary } from '../../components/OrderSummary';
import type { Booking } from './useBooking';

/** A card beside the form at a desk, and a bar under the thumb on a phone. */
export function RunningQuote({
  booking: { draft, filled, priced, canBeTimed },
}: {
  booking: Booking;
}) {
  const { currency, taxPercent } = useStorefront();
  const count = priced.lines.length;
  return (
    <form aria-label="Your quote" className={`stack ${styles.quote}`} onSubmit={draft.submit}>
      <div className={`stack ${styles.itemized}`}>
        <h2>Your quote</h2>
        {count > 0 ? (
          <OrderSummary order={{ ...filled, ...priced, accessNotes: null }} />
        ) : (
          <p className="muted">It adds up here as you choose. There is nothing to pay today.</p>
        )}
      </div>
      {draft.problem && <Notice tone="danger">{draft.problem}</Notice>}
      <div className={`inline wrap spread ${styles.total}`}>
        <p aria-live="polite">
          <strong>{showMoney(priced.quoteTotal, currency)}</strong>
          <span className="small muted">
            {count === 0 ? 'No services yet' : plural(count, canBeTimed ? 'service' : 'add-on')}
            {count > 0 && taxPercent > 0 && ' + tax'}
          </span>
        </p>
        <Button type="submit">Review booking</Button>
      </div>
    </form>
  );
}
