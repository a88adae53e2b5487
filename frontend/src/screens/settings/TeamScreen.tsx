import { useState } from 'react';
import { CreateButton } from '../../components/common/Button';
import { Page } from '../../components/common/Page';
import { Section } from '../../components/common/Section';
import { Loaded } from '../../components/common/States';
import { InviteRow } from '../../components/settings/InviteRow';
import { InviteSheet } from '../../components/settings/InviteSheet';
import { MemberRow } from '../../components/settings/MemberRow';
import { usePermissions } from '../../hooks/useMembership';
import { useRead } from '../../hooks/useRead';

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
