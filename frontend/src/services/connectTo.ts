import { createHttpApi } from './httpApi';
import type { Services } from './services';
import { createSocketRealtime } from './socketRealtime';

export function connectTo(origin: string): Services {
  const { api, tokens } = createHttpApi(origin);
  return { origin, api, realtime: createSocketRealtime(origin, tokens) };
}
