import { email, personName, signInCode } from '@dormer/domain';
import * as z from 'zod';
import { useDraft } from '../hooks/useDraft';
import { useKept } from '../hooks/useKept';
import { call } from '../services/api';
import { signIn } from '../services/session';
import { forgetKept } from '../services/storage';
import { Button } from './Button';
import { Field, Form } from './Form';
import { toast } from './Toasts';

const visitor = z.object({ email, name: personName.optional() });
type Visitor = z.infer<typeof visitor>;

/** Proves an e-mail address in place, so that the page around it keeps what was typed. */
export function SignInForm({ askName = false }: { askName?: boolean }) {
  const [sentTo, setSentTo] = useKept<Visitor | undefined>('code sent to', undefined);
  const draft = useDraft(visitor, { email: '' }, (values) =>
    call('signInClient', values).then(() => setSentTo(values)),
  );

  if (sentTo) return <CodeForm sentTo={sentTo} onBack={() => setSentTo(undefined)} />;
  return (
    <Form draft={draft} submitLabel="E-mail me a code">
      {askName && <Field label="Your name" autoComplete="name" {...draft.field('name')} />}
      <Field label="E-mail" type="email" autoComplete="email" {...draft.field('email')} />
    </Form>
  );
}

function CodeForm({ sentTo, onBack }: { sentTo: Visitor; onBack(): void }) {
  const draft = useDraft(z.object({ code: signInCode }), { code: '' }, ({ code }) =>
    signIn({ ...sentTo, code }).then(() => forgetKept('code sent to')),
  );
  return (
    <>
      <Form draft={draft} submitLabel="Sign in">
        <Field
          label="6-digit code"
          hint={`We sent it to ${sentTo.email}.`}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          {...draft.field('code')}
        />
      </Form>
      <div className="inline wrap fill">
        <Button kind="text" onClick={onBack}>
          Change e-mail
        </Button>
        <Button
          kind="text"
          onClick={() => call('signInClient', sentTo).then(() => toast('A new code is on its way'))}
        >
          Resend code
        </Button>
      </div>
    </>
  );
}
