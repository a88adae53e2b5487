import { canShoot, ROLE_LABELS } from '@dormer/domain';
import { useState } from 'react';
import { useMembership } from '../../hooks/useMembership';
import { useSignOut } from '../../hooks/useSignOut';
import { useGo } from '../../navigation/screen';
import { Avatar } from '../common/Avatar';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { MemberSheet } from './MemberSheet';

export function OwnSection() {
  const go = useGo();
  const signOut = useSignOut();
  const { member } = useMembership();
  const [isRenaming, setRenaming] = useState(false);
  return (
    <Section title="You" rows>
      <Row
        leading={<Avatar name={member.name} />}
        title={member.name}
        subtitle={`${ROLE_LABELS[member.role]}\n${member.email}`}
        onPress={() => setRenaming(true)}
      />
      <Row
        icon="bell-outline"
        title="Your preferences"
        subtitle={canShoot(member) ? 'Home base and notifications' : 'Notifications'}
        onPress={() => go.navigate('HomeBase')}
      />
      {canShoot(member) && (
        <Row
          icon="clock-outline"
          title="Hours and time off"
          onPress={() => go.navigate('Availability', { memberId: member.id })}
        />
      )}
      <Row icon="logout" title="Sign out" onPress={signOut} />
      {isRenaming && <MemberSheet member={member} onClose={() => setRenaming(false)} />}
    </Section>
  );
}
