import {
  createTokenKeeper,
  requestFor,
  teamTable,
  unreachable,
  unwrap,
  type Input,
  type Output,
  type TeamCall,
} from '@dormer/domain';
import axios from 'axios';
import { fetch } from 'expo/fetch';
import type { ApiClient, CallOptions } from './apiClient';
import { refreshTokenStore } from './refreshTokenStore';

const TIMEOUT_MS = 15_000;

function noAnswer(): never {
  throw unreachable();
}

export function createHttpApi(origin: string) {
  const http = axios.create({ baseURL: origin, timeout: TIMEOUT_MS, validateStatus: () => true });

  async function send<N extends TeamCall>(
    name: N,
    input: Input<N>,
    token?: string,
    options: CallOptions = {},
  ) {
    const { method, url, body } = requestFor(teamTable[name], input);
    const headers = {
      Authorization: token && `Bearer ${token}`,
      'Idempotency-Key': options.idempotencyKey,
    };
    const reply = await http
      .request({ method, url, headers, data: body, signal: options.signal })
      .catch(noAnswer);
    return unwrap<Output<N>>(reply.data);
  }

  const tokens = createTokenKeeper(async () => {
    const renewed = await send('renewSession', { refreshToken: await refreshTokenStore.read() });
    await refreshTokenStore.write(renewed.refreshToken);
    return renewed.accessToken;
  });

  const api: ApiClient = {
    call: (name, input, options) =>
      teamTable[name].access === 'anyone'
        ? send(name, input, undefined, options)
        : tokens.withToken((token) => send(name, input, token, options)),

    // Not axios: on a phone it would send the whole buffer behind a typed array.
    sendChunk: (id, offset, chunk, signal) =>
      tokens.withToken(async (token) => {
        const { method, url } = requestFor(teamTable.sendChunk, { id });
        const headers = {
          Authorization: `Bearer ${token}`,
          'Content-Type': 'application/octet-stream',
          'Upload-Offset': String(offset),
        };
        const reply: unknown = await fetch(origin + url, { method, headers, body: chunk, signal })
          .then((response) => response.json())
          .catch(noAnswer);
        return unwrap<Output<'sendChunk'>>(reply).offset;
      }),

    async signIn(email, code) {
      const session = await send('signIn', { email, code, cookie: refreshTokenStore.isCookie });
      await refreshTokenStore.write(session.refreshToken);
      tokens.set(session.accessToken);
    },

    async signOut() {
      const ended = send('signOut', { refreshToken: await refreshTokenStore.read() });
      // A phone can forget its token with no network. Only the server can clear a cookie.
      await (refreshTokenStore.isCookie ? ended : ended.catch(() => undefined));
      await refreshTokenStore.write(undefined);
      tokens.set(undefined);
    },
  };
  return { api, tokens };
}
