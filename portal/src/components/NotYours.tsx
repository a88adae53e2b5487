import { mdiMagnifyClose } from '@mdi/js';
import { useClient } from '../hooks/useClient';
import { signOut } from '../services/session';
import { Button, LinkButton } from './Button';
import { EmptyState } from './States';
import { Page } from './Surfaces';

/** Where a mailed link ends if it was cut short, or is opened under another e-mail address. */
export function NotYours({ what }: { what: 'job' | 'invoice' }) {
  const email = useClient().data?.email;
  return (
    <Page title="Not found" heading={null}>
      <EmptyState
        icon={mdiMagnifyClose}
        tone="neutral"
        title={`We cannot find that ${what}`}
        message={`You are signed in as ${email}. The link may be for another e-mail address, or cut short.`}
      >
        <LinkButton href={`/${what}s`}>See my {what}s</LinkButton>
        <Button kind="text" onClick={signOut}>
          Sign out and use another address
        </Button>
      </EmptyState>
    </Page>
  );
}
