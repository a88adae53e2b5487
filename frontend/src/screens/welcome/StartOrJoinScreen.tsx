import { companyDraft, teamTable, TRIAL_DAYS, type Account, type Output } from '@dormer/domain';
import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { CurrencyField, TimeZoneField } from '../../components/form/LocaleFields';
import { TextField } from '../../components/form/TextField';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useDraft } from '../../hooks/useDraft';
import { usePerform } from '../../hooks/usePerform';
import { useSignOut } from '../../hooks/useSignOut';
import { useAppDispatch } from '../../store/hooks';
import { identified } from '../../store/session.slice';
import { deviceCurrency, deviceTimeZone } from '../../utils/device';
import { WelcomeForm } from './WelcomeForm';
import { WelcomeFrame } from './WelcomeFrame';

interface FormProps {
  onJoined(membership: Output<'createCompany'>): void;
}

export function StartOrJoinScreen({
  account,
  inviteCode,
}: {
  account: Account;
  inviteCode?: string;
}) {
  const dispatch = useAppDispatch();
  const deleteAccount = useDeleteAccount();
  const signOut = useSignOut();
  const [wantsToJoin, setWantsToJoin] = useState<boolean>();
  const isJoining = wantsToJoin ?? inviteCode !== undefined;
  const onJoined: FormProps['onJoined'] = (membership) =>
    dispatch(identified({ account, ...membership }));

  return (
    <WelcomeFrame
      title={isJoining ? 'Join your team' : 'Set up your company'}
      subtitle={
        isJoining
          ? 'Enter the invite code that the owner gave you.'
          : `Your ${TRIAL_DAYS}-day trial starts now. No card is needed.`
      }
    >
      {isJoining ? (
        <InviteForm key={inviteCode} code={inviteCode} onJoined={onJoined} />
      ) : (
        <CompanyForm onJoined={onJoined} />
      )}
      <Button
        kind="text"
        label={isJoining ? 'Set up a new company' : 'I have an invite code'}
        onPress={() => setWantsToJoin(!isJoining)}
      />
      <Button kind="text" label={`Sign out of ${account.email}`} onPress={signOut} />
      <Button kind="text" label="Delete my account" onPress={deleteAccount} />
    </WelcomeFrame>
  );
}

function CompanyForm({ onJoined }: FormProps) {
  const perform = usePerform();
  const draft = useDraft(
    companyDraft,
    { name: '', timeZone: deviceTimeZone(), currency: deviceCurrency() },
    (values) => perform('createCompany', values).then(onJoined),
  );
  return (
    <WelcomeForm draft={draft} submitLabel="Create company">
      <TextField
        label="Company name"
        kind="name"
        autoFocus
        onSubmit={draft.submit}
        {...draft.field('name')}
      />
      <TimeZoneField {...draft.field('timeZone')} />
      <CurrencyField {...draft.field('currency')} />
    </WelcomeForm>
  );
}

function InviteForm({ code = '', onJoined }: FormProps & { code?: string }) {
  const perform = usePerform();
  const draft = useDraft(teamTable.acceptInvite.input, { code }, (values) =>
    perform('acceptInvite', values).then(onJoined),
  );
  return (
    <WelcomeForm draft={draft} submitLabel="Join the team">
      <TextField
        label="Invite code"
        autoCapitalize="characters"
        autoFocus
        onSubmit={draft.submit}
        {...draft.field('code')}
      />
    </WelcomeForm>
  );
}
