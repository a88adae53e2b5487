import { ROLE_LABELS, type Invite } from '@dormer/domain';
import moment from 'moment';
import { useCopy } from '../../hooks/useCopy';
import { usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { IconButton } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Row } from '../common/Row';
import { Inline } from '../common/Stack';

export function InviteRow({ invite: { id, code, role, email, expiresAt } }: { invite: Invite }) {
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
