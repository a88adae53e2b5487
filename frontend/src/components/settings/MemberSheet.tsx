import { canShoot, isOwner, memberChanges, ROLE_LABELS, type Member } from '@dormer/domain';
import { useDraft } from '../../hooks/useDraft';
import { useMembership } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { useConfirm } from '../common/Confirm';
import { Fact } from '../common/Fact';
import { FormSheet } from '../form/FormFrames';
import { TextField } from '../form/TextField';
import { PointField } from '../map/PointField';
import { RoleField } from './RoleField';
import { roleLosses } from './roleLosses';

export function MemberSheet({ member, onClose }: { member: Member; onClose(): void }) {
  const { id, name, role, email, homeBase } = member;
  const me = useMembership().member;
  const perform = usePerform();
  const confirm = useConfirm();
  const draft = useDraft(memberChanges, { name, role, homeBase }, async (_, changes) => {
    const wanted = changes.role ?? role;
    const question = {
      title: `Change ${name} to ${ROLE_LABELS[wanted]}?`,
      message: roleLosses(member, wanted),
      action: 'Change role',
    };
    if (question.message && !(await confirm(question))) return false;
    await perform('updateMember', { ...changes, id });
    onClose();
  });
  return (
    <FormSheet title={name} draft={draft} call="updateMember" submitLabel="Save" onClose={onClose}>
      <Fact icon="email-outline">{email}</Fact>
      <TextField label="Name" kind="name" onSubmit={draft.submit} {...draft.field('name')} />
      {isOwner(me) && <RoleField {...draft.field('role')} />}
      {id !== me.id && canShoot(member) && (
        <PointField label="Home base" {...draft.field('homeBase')} />
      )}
    </FormSheet>
  );
}
