import { invoiceCanBe, showDay, type Invoice } from '@dormer/domain';
import { useState } from 'react';
import { useDraft } from '../../hooks/useDraft';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useMoney } from '../../hooks/useMoney';
import { usePerform, useToast } from '../../hooks/usePerform';
import { useToday } from '../../hooks/useToday';
import { useGo } from '../../navigation/screen';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Inline } from '../common/Stack';
import { Txt } from '../common/Txt';
import { FormSheet } from '../form/FormFrames';
import { paymentDetails, PaymentFields } from './PaymentFields';

export function SendInvoiceButton({ invoice }: { invoice: Invoice }) {
  const { can } = usePermissions();
  const [isOpen, setOpen] = useState(false);
  if (!invoiceCanBe('sent', invoice)) return null;
  return (
    <Inline>
      <Button
        icon="send-outline"
        label="Send invoice"
        disabled={!can('sendInvoice')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <SendSheet invoice={invoice} onClose={() => setOpen(false)} />}
    </Inline>
  );
}

/** It also asks how the company is paid, for as long as that has not been said. */
function SendSheet({ invoice, onClose }: { invoice: Invoice; onClose(): void }) {
  const { company } = useMembership();
  const go = useGo();
  const money = useMoney();
  const perform = usePerform();
  const toast = useToast();
  const [asksHowToPay] = useState(!company.paymentUrl && !company.paymentInstructions);
  const draft = useDraft(paymentDetails, company, async (details) => {
    if (asksHowToPay) await perform('updateCompany', details);
    const { number } = await perform('sendInvoice', { id: invoice.id });
    toast(`${number} is on its way to ${invoice.clientEmail}`);
    onClose();
  });
  const isDueAtOnce = invoice.dueAt <= useToday() && invoice.total > 0;

  function changeDate() {
    onClose();
    go.navigate('InvoiceForm', { id: invoice.id });
  }

  return (
    <FormSheet
      title="Send this invoice?"
      draft={draft}
      call="sendInvoice"
      submitLabel="Send"
      onClose={onClose}
    >
      <Txt>
        {invoice.total > 0
          ? `${invoice.clientEmail} will be asked for ${money(invoice.total)} by ${showDay(invoice.dueAt)}.`
          : `Nothing is owed, so ${invoice.clientEmail} will get it marked as paid.`}{' '}
        Once sent, an invoice cannot be changed.
      </Txt>
      {isDueAtOnce && (
        <Notice tone="warning" action={{ label: 'Change date', onPress: changeDate }}>
          Its due date has come, so a reminder will follow at once.
        </Notice>
      )}
      {asksHowToPay && (
        <>
          <Notice tone="info" icon="credit-card-outline">
            How should clients pay you? This is saved, and shown on all your invoices.
          </Notice>
          <PaymentFields field={draft.field} />
        </>
      )}
    </FormSheet>
  );
}
