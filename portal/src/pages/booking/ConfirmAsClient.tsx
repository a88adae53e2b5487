import { ownDetails, type Output } from '@dormer/domain';
import { mdiCheck } from '@mdi/js';
import { useAccountLayer } from '../../components/AccountSheet';
import { Button } from '../../components/Button';
import { BrokerageField, PhoneField } from '../../components/ClientFields';
import { SheetFoot } from '../../components/Sheet';
import { Notice } from '../../components/Surfaces';
import { useDraft } from '../../hooks/useDraft';
import { perform } from '../../services/api';

const extraDetails = ownDetails.omit({ name: true });

interface Props {
  client: Output<'getOwnClient'>;
  terms: string;
  onConfirm(): Promise<void>;
}

/** Not a form element, so that Enter in a field books nothing. */
export function ConfirmAsClient({ client, terms, onConfirm }: Props) {
  const account = useAccountLayer();
  const draft = useDraft(
    extraDetails,
    { phone: '', brokerage: '' },
    async ({ phone, brokerage }) => {
      if (!client.phone && (phone || brokerage)) {
        await perform('updateOwnClient', {
          phone: phone ?? undefined,
          brokerage: client.brokerage ?? brokerage ?? undefined,
        });
      }
      await onConfirm();
    },
  );

  return (
    <>
      <hr />
      <div className="inline wrap spread">
        <div className="small">
          <strong>Booking as {client.name}</strong>
          <p className="muted">{client.email}</p>
          {client.phone && <p className="muted">{client.phone}</p>}
        </div>
        <Button kind="outlined" onClick={() => account.open(true)}>
          Change details
        </Button>
      </div>
      {!client.phone && <PhoneField {...draft.field('phone')} />}
      {!client.phone && !client.brokerage && <BrokerageField {...draft.field('brokerage')} />}
      <p className="small muted">There is nothing to pay today. {terms}</p>
      <SheetFoot>
        {draft.problem && <Notice tone="danger">{draft.problem}</Notice>}
        <Button icon={mdiCheck} onClick={draft.submit}>
          Confirm
        </Button>
      </SheetFoot>
    </>
  );
}
