import {
  dayOf,
  INVOICE_STATE_LABELS,
  showDay,
  type ClientInvoice,
  type InvoiceState,
} from '@dormer/domain';
import { mdiCalendarClockOutline, mdiCancel, mdiCashCheck } from '@mdi/js';
import { Fact, Pill, type Tone } from '../../components/Surfaces';
import { useStorefront } from '../../hooks/useStorefront';

const TONES: Partial<Record<InvoiceState, Tone>> = {
  sent: 'warning',
  overdue: 'danger',
  paid: 'success',
};

export function InvoicePill({ invoice: { state } }: { invoice: ClientInvoice }) {
  return (
    <Pill tone={TONES[state] ?? 'neutral'}>
      {state === 'sent' ? 'To pay' : INVOICE_STATE_LABELS[state]}
    </Pill>
  );
}

export function InvoiceStanding({ invoice: { state, dueAt, paidAt } }: { invoice: ClientInvoice }) {
  const { timeZone } = useStorefront();
  if (state === 'void') return <Fact icon={mdiCancel}>Cancelled, with nothing to pay</Fact>;
  if (paidAt) return <Fact icon={mdiCashCheck}>Paid {showDay(dayOf(paidAt, timeZone))}</Fact>;
  return <Fact icon={mdiCalendarClockOutline}>Due {showDay(dueAt)}</Fact>;
}
