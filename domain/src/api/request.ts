import { API_ROOT, pathParameters, type Contract } from './contract';
import { Refusal, type Problem } from './refusal';

type Envelope<T = unknown> = { success: true; data: T } | { success: false; error: Problem };

const encode = (value: unknown) => encodeURIComponent(String(value));

/** Spreads a call's input over its path, query and body. */
export function requestFor({ method, path }: Contract, input: object) {
  const inPath = pathParameters(path);
  const values: Record<string, unknown> = { ...input };
  const url = API_ROOT + path.replace(/:(\w+)/g, (_, name: string) => encode(values[name]));
  const rest = Object.entries(values).filter(([name]) => !inPath.includes(name));
  if (method !== 'GET') return { method, url, body: Object.fromEntries(rest) };

  const query = rest
    .filter(([, value]) => value != null && value !== '')
    .map(([name, value]) => `${name}=${encode(value)}`)
    .join('&');
  return { method, url: query ? `${url}?${query}` : url, body: undefined };
}

export const unreachable = () =>
  new Refusal('UNREACHABLE', 'The server cannot be reached. Check your connection and try again.');

/** A reply's data. What is not our envelope came from a proxy or a Wi-Fi sign-in page. */
export function unwrap<T>(reply: unknown): T {
  const envelope = reply as Envelope<T> | null | undefined;
  if (envelope?.success === true) return envelope.data;
  throw envelope?.success === false ? Refusal.of(envelope.error) : unreachable();
}
