import { ownDetails, type Output } from '@dormer/domain';
import { mdiEmailOutline, mdiLogout } from '@mdi/js';
import { useDraft } from '../hooks/useDraft';
import { useLayer } from '../hooks/useLayer';
import { useStorefront } from '../hooks/useStorefront';
import { perform } from '../services/api';
import { signOut } from '../services/session';
import { Button } from './Button';
import { BrokerageField, PhoneField } from './ClientFields';
import { Field, Form } from './Form';
import { Sheet } from './Sheet';
import { Fact } from './Surfaces';
import { toast } from './Toasts';

export const useAccountLayer = () => useLayer('account');

export function AccountSheet({ client }: { client: Output<'getOwnClient'> }) {
  const { takingBookings } = useStorefront();
  const { close } = useAccountLayer();
  const draft = useDraft(ownDetails, client, async (values) => {
    await perform('updateOwnClient', values);
    close();
    toast('Your details are saved');
  });
  return (
    <Sheet title="Your account" onClose={close}>
      <Fact icon={mdiEmailOutline}>Signed in as {client.email}</Fact>
      {takingBookings && (
        <Form draft={draft} submitLabel="Save details">
          <Field
            label="Your name"
            hint="It is on new invoices, and on galleries that you share."
            autoComplete="name"
            {...draft.field('name')}
          />
          <PhoneField {...draft.field('phone')} />
          <BrokerageField {...draft.field('brokerage')} />
        </Form>
      )}
      <hr />
      <Button kind="outlined" icon={mdiLogout} onClick={signOut}>
        Sign out
      </Button>
      <p className="small muted">Signing out clears a booking that you have not confirmed.</p>
    </Sheet>
  );
}
