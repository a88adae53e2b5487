import type { ReactNode } from 'react';
import { useClient } from '../hooks/useClient';
import { SignInForm } from './SignInForm';
import { Loaded } from './States';
import { Page, Section } from './Surfaces';

/** Asks for a sign-in without leaving the address, so a mailed link lands where it should. */
export function SignedIn({ children }: { children: ReactNode }) {
  return (
    <Loaded from={useClient()}>
      {(client) =>
        client ? (
          children
        ) : (
          <Page title="Sign in" width="narrow">
            <p className="muted">
              See your shoots, photos and invoices. There is no password: we e-mail you a code.
            </p>
            <Section>
              <SignInForm />
            </Section>
          </Page>
        )
      }
    </Loaded>
  );
}
