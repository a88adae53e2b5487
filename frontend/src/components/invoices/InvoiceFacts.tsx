import { dayOf, isUnpaid, PAYMENT_TERM_DAYS, showDay, type Invoice } from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { Fact } from '../common/Fact';

/** Where an invoice stands: when it is due or was paid, and anything that needs the owner. */
export function InvoiceFacts({ invoice }: { invoice: Invoice }) {
  const { timeZone } = useMembership().company;
  const { state, dueAt, dueAtChosen, paidAt, paymentReportedAt, refusedEmail } = invoice;
  const dateOf = (at: string) => showDay(dayOf(at, timeZone));
  if (state === 'void') return null;
  if (paidAt) return <Fact icon="cash-check">{`Paid ${dateOf(paidAt)}`}</Fact>;
  return (
    <>
      <Fact icon="calendar-clock-outline" tone={state === 'overdue' ? 'danger' : undefined}>
        {isUnpaid(invoice) || dueAtChosen
          ? `Due ${showDay(dueAt)}`
          : `Due ${PAYMENT_TERM_DAYS} days after it is sent`}
      </Fact>
      {paymentReportedAt && (
        <Fact icon="hand-coin-outline" tone="success">
          {`The client said on ${dateOf(paymentReportedAt)} that it is paid`}
        </Fact>
      )}
      {refusedEmail && (
        <Fact icon="email-alert-outline" tone="warning">
          {`The mail server refused ${refusedEmail}`}
        </Fact>
      )}
    </>
  );
}
