import { createWriteKeys, portalTable, type PortalCall } from '@dormer/domain';
import { queryClient } from './cache';
import { isSignedIn, sendAsClient } from './session';
import { send, type PortalInput } from './transport';

export const call: typeof send = (name, input, headers) =>
  (portalTable[name].access === 'client' ? sendAsClient : send)(name, input, headers);

export const newWriteKey = () => crypto.getRandomValues(new Uint32Array(4)).join('-');
const withWriteKey = createWriteKeys(newWriteKey);

/**
 * Makes a write, as the client if there is one, then refetches what the page shows. A caller whose
 * write must happen once even across a reload brings a key that it has kept.
 */
export function perform<N extends PortalCall>(name: N, input: PortalInput<N>, keptKey?: string) {
  const write = (key: string) =>
    (isSignedIn() ? sendAsClient : call)(name, input, { 'Idempotency-Key': key });
  return (keptKey ? write(keptKey) : withWriteKey([name, input], write)).finally(
    () => void queryClient.invalidateQueries(),
  );
}
