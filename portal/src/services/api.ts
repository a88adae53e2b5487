import {
  createTokenKeeper,
  createWriteKeys,
  isTransient,
  portalTable,
  problemOf,
  requestFor,
  unreachable,
  unwrap,
  type Contract,
  type Input,
  type Output,
  type PortalCall,
} from '@dormer/domain';
import { QueryClient } from '@tanstack/react-query';

// A little over the time that the server gives the assistant, so that its own answer arrives.
const TIMEOUT_MS = 16_000;

export const slug = window.location.pathname.split('/')[2] ?? '';

export type PortalInput<N extends PortalCall> = Omit<Input<N>, 'slug'>;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && isTransient(problemOf(error)),
    },
  },
});

async function send<N extends PortalCall>(
  name: N,
  input: PortalInput<N>,
  headers: Record<string, string> = {},
) {
  const contract: Contract = portalTable[name];
  const { method, url, body } = requestFor(
    contract,
    contract.path.includes(':slug') ? { ...input, slug } : input,
  );
  const reply: unknown = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: body && JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  })
    .then((response) => response.json())
    .catch(() => Promise.reject(unreachable()));
  return unwrap<Output<N>>(reply);
}

const tokens = createTokenKeeper(async () => (await send('renewClientSession', {})).accessToken);

export async function call<N extends PortalCall>(
  name: N,
  input: PortalInput<N>,
  headers?: Record<string, string>,
) {
  if (portalTable[name].access !== 'client') return send(name, input);
  try {
    return await tokens.withToken((token) =>
      send(name, input, { ...headers, Authorization: `Bearer ${token}` }),
    );
  } catch (error) {
    if (problemOf(error).code === 'NOT_SIGNED_IN') queryClient.setQueryData(CLIENT_KEY, null);
    throw error;
  }
}

export const CLIENT_KEY = ['client'];

/** Makes a write, then refetches what the page shows. */
export const perform = <N extends PortalCall>(name: N, input: PortalInput<N>) =>
  withWriteKey([name, input], (key) => call(name, input, { 'Idempotency-Key': key })).finally(
    () => void queryClient.invalidateQueries(),
  );

const withWriteKey = createWriteKeys(() => crypto.getRandomValues(new Uint32Array(4)).join('-'));

export async function signIn(input: PortalInput<'signInClient'> & { code: string }) {
  tokens.set((await send('signInClient', input)).accessToken);
  await queryClient.invalidateQueries({ queryKey: CLIENT_KEY });
}

export async function signOut() {
  await send('signOutClient', {});
  // A fresh page holds nothing of theirs.
  sessionStorage.clear();
  window.location.assign(`/p/${slug}`);
}
