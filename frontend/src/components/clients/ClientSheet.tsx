import { clientDraft, type Client } from '@dormer/domain';
import { useDraft } from '../../hooks/useDraft';
import { usePerform } from '../../hooks/usePerform';
import { FormSheet } from '../form/FormFrames';
import { TextField } from '../form/TextField';

interface Props {
  /** The client to edit. Without one, the sheet adds a client. */
  client?: Client;
  onSaved?(client: Client): void;
  onClose(): void;
}

export function ClientSheet({ client, onSaved, onClose }: Props) {
  const perform = usePerform();
  const draft = useDraft(
    clientDraft,
    {
      name: client?.name ?? '',
      email: client?.email ?? '',
      phone: client?.phone ?? '',
      brokerage: client?.brokerage ?? '',
    },
    async (values) => {
      const saved = await (client
        ? perform('updateClient', { ...values, id: client.id })
        : perform('createClient', values));
      onSaved?.(saved);
      onClose();
    },
  );
  return (
    <FormSheet
      title={client ? 'Edit client' : 'New client'}
      draft={draft}
      call={client ? 'updateClient' : 'createClient'}
      submitLabel={client ? 'Save' : 'Add client'}
      onClose={onClose}
    >
      <TextField label="Name" kind="name" autoFocus={!client} {...draft.field('name')} />
      <TextField
        label="E-mail"
        kind="email"
        hint="Invoices go here, and they sign in to your portal with it."
        {...draft.field('email')}
      />
      <TextField label="Phone" kind="phone" {...draft.field('phone')} />
      <TextField
        label="Brokerage"
        kind="name"
        onSubmit={draft.submit}
        {...draft.field('brokerage')}
      />
    </FormSheet>
  );
}
