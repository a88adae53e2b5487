import { email as emailAddress, personName, signInCode } from '@dormer/domain';
import { useState } from 'react';
import * as z from 'zod';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/form/TextField';
import { useDraft } from '../../hooks/useDraft';
import { usePerform, useToast } from '../../hooks/usePerform';
import { useServices } from '../../services/services';
import { useAppDispatch } from '../../store/hooks';
import { signedIn } from '../../store/session.slice';
import { WelcomeForm } from './WelcomeForm';
import { WelcomeFrame } from './WelcomeFrame';

const applicant = z.object({ email: emailAddress, name: personName.optional() });
type Applicant = z.infer<typeof applicant>;

function useAskForCode() {
  const perform = usePerform();
  return ({ email, name }: Applicant) =>
    name ? perform('signUp', { email, name }) : perform('signIn', { email });
}

export function SignInScreen({ isInvited }: { isInvited: boolean }) {
  const { SignInFooter } = useServices();
  const dispatch = useAppDispatch();
  const askForCode = useAskForCode();
  const [wantsAccount, setWantsAccount] = useState<boolean>();
  const [sentTo, setSentTo] = useState<Applicant>();

  const isNew = wantsAccount ?? isInvited;
  const schema: z.ZodType<Applicant, Applicant> = isNew
    ? applicant
    : applicant.omit({ name: true });
  const draft = useDraft(schema, { email: '', name: '' }, async (values) => {
    await askForCode(values);
    setSentTo(values);
  });

  if (sentTo) return <CodeStep sentTo={sentTo} onBack={() => setSentTo(undefined)} />;
  return (
    <WelcomeFrame
      title={isNew ? 'Create your account' : 'Sign in to Dormer'}
      subtitle="Booking, crew, editing, invoicing and delivery, in one place."
    >
      <WelcomeForm draft={draft} submitLabel="E-mail me a code">
        {isNew && (
          <TextField label="Your name" kind="name" autoComplete="name" {...draft.field('name')} />
        )}
        <TextField
          label="E-mail"
          kind="email"
          autoComplete="email"
          onSubmit={draft.submit}
          {...draft.field('email')}
        />
      </WelcomeForm>
      <Button
        kind="text"
        label={isNew ? 'I already have an account' : 'Create an account'}
        onPress={() => setWantsAccount(!isNew)}
      />
      {SignInFooter && <SignInFooter onSignedIn={() => dispatch(signedIn())} />}
    </WelcomeFrame>
  );
}

function CodeStep({ sentTo, onBack }: { sentTo: Applicant; onBack(): void }) {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const askForCode = useAskForCode();
  const toast = useToast();
  const draft = useDraft(z.object({ code: signInCode }), { code: '' }, async ({ code }) => {
    await api.signIn(sentTo.email, code);
    dispatch(signedIn());
  });

  return (
    <WelcomeFrame title="Check your e-mail" subtitle={`We have written to ${sentTo.email}.`}>
      <WelcomeForm draft={draft} submitLabel="Sign in">
        <TextField
          label="6-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmit={draft.submit}
          {...draft.field('code')}
        />
      </WelcomeForm>
      <Button
        kind="text"
        label="Send a new code"
        onPress={() => askForCode(sentTo).then(() => toast('A new code is on its way'))}
      />
      <Button kind="text" label="Go back" onPress={onBack} />
    </WelcomeFrame>
  );
}
