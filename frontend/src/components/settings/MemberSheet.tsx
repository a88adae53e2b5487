import { isOwner, memberChanges, type Member } from '@dormer/domain';
import { useDraft } from '../../hooks/useDraft';
import { useMembership } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { Fact } from '../common/Fact';
import { FormSheet } from '../form/FormFrames';
import { TextField } from '../form/TextField';
import { RoleField } from './RoleField';

export function MemberSheet({
  member: { id, name, role, email },
  onClose,
}: {
  member: Member;
  onClose(): void;
}) {
  const me = useMembership().member;
  const perform = usePerform();
  const draft = useDraft(memberChanges, { name, role }, (values) =>
    perform('updateMember', { ...values, id }).then(onClose),
  );
  return (
    <FormSheet title={name} draft={draft} call="updateMember" submitLabel="Save" onClose={onClose}>
      <Fact icon="email-outline">{email}</Fact>
      <TextField label="Name" kind="name" onSubmit={draft.submit} {...draft.field('name')} />
      {isOwner(me) && <RoleField {...draft.field('role')} />}
    </FormSheet>
  );
}
