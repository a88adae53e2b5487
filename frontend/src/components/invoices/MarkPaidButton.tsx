import { invoiceCanBe, payment, type Invoice } from '@dormer/domain';
import { useState } from 'react';
import { useDraft } from '../../hooks/useDraft';
import { usePermissions } from '../../hooks/useMembership';
import { useMoney } from '../../hooks/useMoney';
import { usePerform } from '../../hooks/usePerform';
import { useToday } from '../../hooks/useToday';
import { Button } from '../common/Button';
import { Inline } from '../common/Stack';
import { Txt } from '../common/Txt';
import { DayField } from '../form/DateFields';
import { FormSheet } from '../form/FormFrames';
import { CheckField } from '../form/SwitchField';
import { TextField } from '../form/TextField';

export function MarkPaidButton({ invoice }: { invoice: Invoice }) {
  const { can } = usePermissions();
  const [isOpen, setOpen] = useState(false);
  if (!invoiceCanBe('marked paid', invoice)) return null;
  return (
    <Inline>
      <Button
        icon="check"
        label="Mark paid"
        disabled={!can('markInvoicePaid')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PaymentSheet invoice={invoice} onClose={() => setOpen(false)} />}
    </Inline>
  );
}

function PaymentSheet({ invoice, onClose }: { invoice: Invoice; onClose(): void }) {
  const today = useToday();
  const money = useMoney();
  const perform = usePerform();
  const draft = useDraft(payment, { paidAt: today, paymentRef: '', tellClient: true }, (values) =>
    perform('markInvoicePaid', { ...values, id: invoice.id }).then(onClose),
  );
  return (
    <FormSheet
      title="Record a payment"
      draft={draft}
      call="markInvoicePaid"
      submitLabel="Mark paid"
      onClose={onClose}
    >
      <Txt>
        {money(invoice.total)} from {invoice.billedTo.name}, for {invoice.number}.
      </Txt>
      <DayField label="Day of payment" {...draft.field('paidAt')} />
      <TextField
        label="Reference"
        hint="Optional, such as a check number. The client does not see it."
        onSubmit={draft.submit}
        {...draft.field('paymentRef')}
      />
      <CheckField
        label="E-mail a receipt"
        hint={`To ${invoice.clientEmail}`}
        {...draft.field('tellClient')}
      />
    </FormSheet>
  );
}
