import { inviteDraft } from '@dormer/domain';
import { useDraft } from '../../hooks/useDraft';
import { usePerform, useToast } from '../../hooks/usePerform';
import { FormSheet } from '../form/FormFrames';
import { TextField } from '../form/TextField';
import { RoleField } from './RoleField';

export function InviteSheet({ onClose }: { onClose(): void }) {
  const perform = usePerform();
  const toast = useToast();
  const draft = useDraft(inviteDraft, { role: 'photographer', email: '' }, async (values) => {
    const { email, code } = await perform('createInvite', values);
    toast(email ? `Invite sent to ${email}` : `The invite code is ${code}`);
    onClose();
  });
  return (
    <FormSheet
      title="Invite someone"
      draft={draft}
      call="createInvite"
      submitLabel="Create invite"
      onClose={onClose}
    >
      <RoleField {...draft.field('role')} />
      <TextField
        label="E-mail"
        kind="email"
        hint="Leave it empty to pass the code on yourself."
        onSubmit={draft.submit}
        {...draft.field('email')}
      />
    </FormSheet>
  );
}
