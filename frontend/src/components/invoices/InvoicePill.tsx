import { INVOICE_STATE_LABELS, type Invoice, type InvoiceState } from '@dormer/domain';
import type { Tone } from '../../styles/theme';
import { Pill } from '../common/Pill';

const TONES: Record<InvoiceState, Tone> = {
  draft: 'neutral',
  sent: 'info',
  overdue: 'danger',
  paid: 'success',
  void: 'neutral',
};

export function InvoicePill({ invoice: { state } }: { invoice: Invoice }) {
  return <Pill label={INVOICE_STATE_LABELS[state]} tone={TONES[state]} />;
}
