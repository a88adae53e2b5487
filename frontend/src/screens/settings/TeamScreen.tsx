import { canShoot, ROLE_LABELS, type Invite, type Member } from '@dormer/domain';
import moment from 'moment';
import { useState } from 'react';
import { Avatar } from '../../components/common/Avatar';
import { CreateButton, IconButton } from '../../components/common/Button';
import { useConfirm } from '../../components/common/Confirm';
import { Page } from '../../components/common/Page';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { Inline } from '../../components/common/Stack';
import { Loaded } from '../../components/common/States';
import { InviteSheet } from '../../components/settings/InviteSheet';
import { MemberSheet } from '../../components/settings/MemberSheet';
import { useCopy } from '../../hooks/useCopy';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { useRead } from '../../hooks/useRead';
import { useGo } from '../../navigation/screen';

export function TeamScreen() {
  const { can } = usePermissions();
  const invites = useRead('listInvites', {}).data?.items ?? [];
  const [isInviting, setInviting] = useState(false);
  return (
    <>
      <Loaded from={useRead('listMembers', {})}>
        {(members) => (
          <Page>
            {invites.length > 0 && (
              <Section title="Open invites" icon="email-fast-outline" rows>
                {invites.map((invite) => (
                  <InviteRow key={invite.id} invite={invite} />
                ))}
              </Section>
            )}
            <Section title="Members" icon="account-group-outline" rows>
              {members.items.map((member) => (
                <MemberRow key={member.id} member={member} />
              ))}
            </Section>
          </Page>
        )}
      </Loaded>
      <CreateButton
        label="Invite someone"
        icon="account-plus"
        disabled={!can('createInvite')}
        onPress={() => setInviting(true)}
      />
      {isInviting && <InviteSheet onClose={() => setInviting(false)} />}
    </>
  );
}

function MemberRow({ member }: { member: Member }) {
  const go = useGo();
  const perform = usePerform();
  const confirm = useConfirm();
  const { can } = usePermissions();
  const isMe = useMembership().member.id === member.id;
  const [isOpen, setOpen] = useState(false);
  const { id, name } = member;

  async function remove() {
    const message =
      'They lose access at once. Their history stays, and their coming shoots and open edits become unassigned.';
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
          <Inline gap="none">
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

function InviteRow({ invite: { id, code, role, email, expiresAt } }: { invite: Invite }) {
  const perform = usePerform();
  const confirm = useConfirm();
  const copy = useCopy();
  const { can } = usePermissions();

  async function revoke() {
    const question = {
      title: 'Revoke this invite?',
      message: 'Its code stops working.',
      action: 'Revoke',
    };
    if (await confirm(question)) await perform('revokeInvite', { id });
  }

  return (
    <Row
      title={code}
      subtitle={[ROLE_LABELS[role], email, `expires ${moment(expiresAt).fromNow()}`]
        .filter(Boolean)
        .join(' · ')}
      control={
        <Inline gap="none">
          <IconButton
            icon="content-copy"
            label={`Copy code ${code}`}
            onPress={() => copy(code, 'Code')}
          />
          <IconButton
            icon="close"
            label={`Revoke invite ${code}`}
            disabled={!can('revokeInvite')}
            onPress={revoke}
          />
        </Inline>
      }
    />
  );
}
