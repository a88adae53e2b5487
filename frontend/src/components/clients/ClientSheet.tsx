import { clientDraft, type Client } from '@dormer/domain';
import { useDraft } from '../../hooks/useDraft';
import { usePerform } from '../../hooks/usePerform';
import { FormSheet } from '../form/FormFrames';
import { TextField } from '../form/TextField';

export function ClientSheet({
  onSaved,
  onClose,
}: {
  onSaved(client: Client): void;
  onClose(): void;
}) {
  const perform = usePerform();
  const draft = useDraft(
    clientDraft,
    { name: '', email: '', phone: '', brokerage: '' },
    async (values) => {
      onSaved(await perform('createClient', values));
      onClose();
    },
  );
  return (
    <FormSheet
      title="New client"
      draft={draft}
      call="createClient"
      submitLabel="Add client"
      onClose={onClose}
    >
      <TextField label="Name" kind="name" autoFocus {...draft.field('name')} />
      <TextField label="E-mail" kind="email" {...draft.field('email')} />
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
