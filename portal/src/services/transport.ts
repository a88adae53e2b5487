import {
  portalTable,
  requestFor,
  unreachable,
  unwrap,
  type Contract,
  type Input,
  type Output,
  type PortalCall,
} from '@dormer/domain';

// A little over the time that the server gives the assistant, so that its own answer arrives.
const TIMEOUT_MS = 16_000;

export const slug = window.location.pathname.split('/')[2] ?? '';

export type PortalInput<N extends PortalCall> = Omit<Input<N>, 'slug'>;

export async function send<N extends PortalCall>(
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
