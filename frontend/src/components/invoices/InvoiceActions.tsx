import { invoiceCanBe, isUnpaid, type InvoiceDetail } from '@dormer/domain';
import { useState } from 'react';
import { useCopy } from '../../hooks/useCopy';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { usePerform, useToast } from '../../hooks/usePerform';
import { useGo } from '../../navigation/screen';
import { saveFile } from '../../services/files/saveFile';
import { useConfirm } from '../common/Confirm';
import { ActionTiles } from '../common/Tiles';
import { VoidSheet } from './VoidSheet';

const UNDO = {
  title: 'Mark this invoice unpaid?',
  message: 'The payment leaves your numbers. Reminders and any hold on downloads start again.',
  action: 'Mark unpaid',
};

export function InvoiceActions({ invoice }: { invoice: InvoiceDetail }) {
  const go = useGo();
  const copy = useCopy();
  const toast = useToast();
  const perform = usePerform();
  const confirm = useConfirm();
  const { can } = usePermissions();
  const { portalUrl } = useMembership().company;
  const [isVoiding, setVoiding] = useState(false);
  const { id } = invoice;

  async function resend() {
    const question = {
      title: `E-mail ${invoice.billedTo.name} again?`,
      message: `The invoice and its PDF go to ${invoice.clientEmail}.`,
      action: 'Send',
      harmless: true,
    };
    if (!(await confirm(question))) return;
    await perform('resendInvoice', { id });
    toast(`On its way to ${invoice.clientEmail}`);
  }

  return (
    <>
      <ActionTiles
        actions={[
          invoiceCanBe('changed', invoice) && {
            icon: 'pencil-outline',
            label: 'Edit draft',
            disabled: !can('updateInvoice'),
            onPress: () => go.navigate('InvoiceForm', { id }),
          },
          { icon: 'file-download-outline', label: 'PDF', onPress: () => saveFile(invoice.pdfUrl) },
          isUnpaid(invoice) && {
            icon: 'link-variant',
            label: 'Copy pay link',
            onPress: () => copy(`${portalUrl}/invoices/${id}`, 'Pay link'),
          },
          invoiceCanBe('sent again', invoice) && {
            icon: 'email-sync-outline',
            label: 'E-mail again',
            disabled: !can('resendInvoice'),
            onPress: resend,
          },
          invoiceCanBe('marked unpaid', invoice) && {
            icon: 'undo',
            label: 'Undo payment',
            disabled: !can('markInvoiceUnpaid'),
            onPress: async () => (await confirm(UNDO)) && perform('markInvoiceUnpaid', { id }),
          },
          invoiceCanBe('voided', invoice) && {
            icon: 'cancel',
            label: 'Void',
            disabled: !can('voidInvoice'),
            onPress: () => setVoiding(true),
          },
        ]}
      />
      {isVoiding && <VoidSheet invoice={invoice} onClose={() => setVoiding(false)} />}
    </>
  );
}
