import {
  API_ROOT,
  Refusal,
  SOCKET_NOT_SIGNED_IN,
  unreachable,
  type CompanyEvent,
  type TokenKeeper,
} from '@dormer/domain';
import { backoffMs } from '../utils/backoff';
import type { Realtime, RealtimeListener } from './realtime';

const PING_MS = 15_000;

type Message = CompanyEvent | { type: 'joined' } | { type: 'pong' };

/** One connection, from opening to closing. It rejects if it never got as far as joining. */
const converse = (url: string, token: string, listener: RealtimeListener, signal: AbortSignal) =>
  new Promise<void>((resolve, reject) => {
    if (signal.aborted) return resolve();
    const socket = new WebSocket(url);
    let hasJoined = false;
    let hasHeard = false;

    function end(code?: number) {
      clearInterval(pulse);
      signal.removeEventListener('abort', hangUp);
      socket.onmessage = socket.onclose = null;
      socket.close();
      if (hasJoined) resolve();
      else reject(code === SOCKET_NOT_SIGNED_IN ? new Refusal('NOT_SIGNED_IN', '') : unreachable());
    }
    const hangUp = () => end();

    // A socket on a network that has gone away stays "open" for minutes unless it is asked.
    const pulse = setInterval(() => {
      if (!hasHeard) return hangUp();
      hasHeard = false;
      socket.send(JSON.stringify({ type: 'ping' }));
    }, PING_MS);

    signal.addEventListener('abort', hangUp);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'join', token }));
    socket.onclose = ({ code }) => end(code);
    socket.onmessage = ({ data }) => {
      hasHeard = true;
      const message = JSON.parse(String(data)) as Message;
      if (message.type === 'joined') {
        hasJoined = true;
        listener.onJoined();
      } else if (message.type !== 'pong') {
        listener.onEvent(message);
      }
    };
  });

export function createSocketRealtime(origin: string, tokens: TokenKeeper): Realtime {
  const url = `${origin.replace(/^http/, 'ws')}${API_ROOT}/realtime`;
  let stopWaiting: (() => void) | undefined;

  async function stayJoined(listener: RealtimeListener, signal: AbortSignal) {
    let failures = 0;
    while (!signal.aborted) {
      failures = await tokens
        .withToken((token) => converse(url, token, listener, signal))
        .then(
          () => 0,
          () => failures + 1,
        );
      await new Promise<void>((resolve) => {
        stopWaiting = resolve;
        setTimeout(resolve, backoffMs(failures));
      });
    }
  }

  return {
    join(listener) {
      const leaving = new AbortController();
      void stayJoined(listener, leaving.signal);
      return () => leaving.abort();
    },
    wake: () => stopWaiting?.(),
  };
}
