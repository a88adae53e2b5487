import { createTokenKeeper, portalTable, problemOf, type PortalCall } from '@dormer/domain';
import { queryClient } from './cache';
import { forgetAllKept, onNewsFromOtherTab, tellOtherTabs } from './storage';
import { send, type PortalInput } from './transport';

export const CLIENT_KEY = ['getOwnClient'];
const SESSION_CHANGED = 'portal session changed';

const tokens = createTokenKeeper(async () => (await send('renewClientSession', {})).accessToken);

export const isSignedIn = () => !!queryClient.getQueryData(CLIENT_KEY);

export const sendAsClient: typeof send = async (name, input, headers) => {
  try {
    return await tokens.withToken((token) =>
      send(name, input, { ...headers, Authorization: `Bearer ${token}` }),
    );
  } catch (error) {
    if (problemOf(error).code === 'NOT_SIGNED_IN') queryClient.setQueryData(CLIENT_KEY, null);
    throw error;
  }
};

/** Nothing that was read for one client is shown to the next. */
function changeClient(accessToken?: string) {
  tokens.set(accessToken);
  return queryClient.resetQueries({
    predicate: ({ queryKey: [name] }) => portalTable[name as PortalCall].access === 'client',
  });
}

export async function signIn(input: PortalInput<'signInClient'> & { code: string }) {
  const { accessToken } = await send('signInClient', input);
  tellOtherTabs(SESSION_CHANGED);
  await changeClient(accessToken);
}

/** Ends on a fresh page, which holds nothing of theirs, at the same address. */
export async function signOut() {
  await send('signOutClient', {});
  tellOtherTabs(SESSION_CHANGED);
  forgetAllKept();
  window.history.replaceState(null, '');
  window.location.reload();
}

/** The cookie can change under a page: in another tab, or while the page waits behind Back. */
export function followSession() {
  onNewsFromOtherTab(SESSION_CHANGED, changeClient);
  window.addEventListener('pageshow', ({ persisted }) => persisted && changeClient());
}
