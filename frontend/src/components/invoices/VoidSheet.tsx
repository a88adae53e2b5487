import { clientNotice, type Invoice } from '@dormer/domain';
import { useDraft } from '../../hooks/useDraft';
import { usePerform } from '../../hooks/usePerform';
import { Txt } from '../common/Txt';
import { FormSheet } from '../form/FormFrames';
import { CheckField } from '../form/SwitchField';

export function VoidSheet({ invoice, onClose }: { invoice: Invoice; onClose(): void }) {
  const perform = usePerform();
  const draft = useDraft(clientNotice, { tellClient: true }, (values) =>
    perform('voidInvoice', { ...values, id: invoice.id }).then(onClose),
  );
  return (
    <FormSheet
      destructive
      title="Void this invoice?"
      draft={draft}
      call="voidInvoice"
      submitLabel="Void invoice"
      onClose={onClose}
    >
      <Txt>Nothing will be owed on it, and the job can have a new one. This cannot be undone.</Txt>
      {!!invoice.sentAt && (
        <CheckField
          label="Tell the client not to pay it"
          hint={`By e-mail to ${invoice.clientEmail}`}
          {...draft.field('tellClient')}
        />
      )}
    </FormSheet>
  );
}
