import { isOwner, teamTable } from '@dormer/domain';
import { useState } from 'react';
import { useDraft } from '../../hooks/useDraft';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { useRead } from '../../hooks/useRead';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { FormSheet } from '../form/FormFrames';
import { TextField } from '../form/TextField';

export function LeavingSection() {
  const { member } = useMembership();
  const { can } = usePermissions();
  const deleteAccount = useDeleteAccount();
  const owners = useRead('listMembers', {}).data?.items.filter(isOwner);
  const [isDeleting, setDeleting] = useState(false);
  const isLastOwner = isOwner(member) && owners?.length === 1;
  return (
    <Section title="Leaving Dormer" rows>
      {isLastOwner ? (
        <Row
          icon="domain-remove"
          tone="danger"
          title="Delete the company"
          subtitle="To delete your account, first do this or make someone else an owner"
          disabled={!can('deleteCompany')}
          onPress={() => setDeleting(true)}
        />
      ) : (
        <Row
          icon="account-remove-outline"
          tone="danger"
          title="Delete my account"
          disabled={!can('deleteAccount')}
          onPress={deleteAccount}
        />
      )}
      {isDeleting && <DeleteCompanySheet onClose={() => setDeleting(false)} />}
    </Section>
  );
}

function DeleteCompanySheet({ onClose }: { onClose(): void }) {
  const { name } = useMembership().company;
  const perform = usePerform();
  const draft = useDraft(teamTable.deleteCompany.input, { name: '' }, (values) =>
    perform('deleteCompany', values),
  );
  return (
    <FormSheet
      title={`Delete ${name}?`}
      draft={draft}
      call="deleteCompany"
      submitLabel="Delete everything"
      destructive
      onClose={onClose}
    >
      <Notice tone="danger">
        Every job, client, invoice, message and file is deleted for good, and your portal closes.
        Export what you need first.
      </Notice>
      <TextField label="Company name" hint="Type it to confirm." {...draft.field('name')} />
    </FormSheet>
  );
}
