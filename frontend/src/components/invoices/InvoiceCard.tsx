import { invoiceTitle, type JobDetail } from '@dormer/domain';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useMoney } from '../../hooks/useMoney';
import { usePerform } from '../../hooks/usePerform';
import { useGo } from '../../navigation/screen';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Stack } from '../common/Stack';
import { Txt } from '../common/Txt';
import { ChoiceField } from '../form/PickerField';
import { InvoiceFacts } from './InvoiceFacts';
import { InvoicePill } from './InvoicePill';

export function InvoiceCard({ job }: { job: JobDetail }) {
  const go = useGo();
  const money = useMoney();
  const perform = usePerform();
  const { may, can } = usePermissions();
  const { invoice } = job;
  if (!may('createInvoice')) return null;

  const mayBeHeld = invoice ? invoice.state !== 'paid' : job.files.length > 0;
  const create = {
    label: 'Create invoice',
    icon: 'plus' as const,
    disabled: !can('createInvoice'),
    async onPress() {
      const { id } = await perform('createInvoice', { id: job.id });
      go.navigate('Invoice', { id });
    },
  };
  return (
    <Section title="Invoice" icon="receipt-text-outline" action={!invoice && create}>
      {invoice ? (
        <Stack gap="xs">
          <Row
            title={invoiceTitle(invoice)}
            subtitle={money(invoice.total)}
            trailing={<InvoicePill invoice={invoice} />}
            onPress={() => go.navigate('Invoice', { id: invoice.id })}
          />
          <InvoiceFacts invoice={invoice} />
        </Stack>
      ) : (
        <Txt kind="small" muted>
          No invoice yet. It starts as a draft of this job’s services.
        </Txt>
      )}
      {mayBeHeld && <DownloadsField job={job} />}
    </Section>
  );
}

function DownloadsField({ job: { id, updatedAt, holdDownloads } }: { job: JobDetail }) {
  const { company } = useMembership();
  const { can } = usePermissions();
  const perform = usePerform();
  const labelOf = (isHeld: boolean) => (isHeld ? 'Held until paid' : 'Open before payment');
  return (
    <ChoiceField<boolean | null>
      label="Client’s downloads"
      options={[
        { value: null, label: `${labelOf(company.holdDownloads)} (company setting)` },
        { value: true, label: labelOf(true), detail: 'The client sees watermarked previews' },
        { value: false, label: labelOf(false) },
      ]}
      value={holdDownloads}
      disabled={!can('updateJob')}
      onChange={(picked) => perform('updateJob', { id, updatedAt, holdDownloads: picked })}
    />
  );
}
