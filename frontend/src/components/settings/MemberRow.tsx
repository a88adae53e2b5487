import { canShoot, ROLE_LABELS, type Member } from '@dormer/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { useGo } from '../../navigation/screen';
import { TOUCH_TARGET } from '../../styles/theme';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Row } from '../common/Row';
import { Inline } from '../common/Stack';
import { MemberSheet } from './MemberSheet';
import { roleLosses } from './roleLosses';

export function MemberRow({ member }: { member: Member }) {
  const go = useGo();
  const perform = usePerform();
  const confirm = useConfirm();
  const { can } = usePermissions();
  const isMe = useMembership().member.id === member.id;
  const [isOpen, setOpen] = useState(false);
  const { id, name } = member;

  async function remove() {
    const message = `They lose access at once, and their history stays. ${roleLosses(member)}`;
    if (await confirm({ title: `Remove ${name}?`, message, action: 'Remove' }))
      await perform('removeMember', { id });
  }

  return (
    <>
      <Row
        leading={<Avatar name={name} />}
        title={isMe ? `${name} (you)` : name}
        subtitle={ROLE_LABELS[member.role]}
        onPress={() => setOpen(true)}
        control={
          <Inline gap="none" style={isMe && styles.inLine}>
            {canShoot(member) && (
              <IconButton
                icon="clock-outline"
                label={`Hours of ${name}`}
                onPress={() => go.navigate('Availability', { memberId: id })}
              />
            )}
            {!isMe && (
              <IconButton
                icon="account-remove-outline"
                label={`Remove ${name}`}
                disabled={!can('removeMember')}
                onPress={remove}
              />
            )}
          </Inline>
        }
      />
      {isOpen && <MemberSheet member={member} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ inLine: { marginRight: TOUCH_TARGET } });
