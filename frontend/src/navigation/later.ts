import { createElement, use, useEffect, useState, type ComponentType } from 'react';
import { useAppSelector } from '../store/hooks';

type Rest = typeof import('../screens');

let arrived: Rest | undefined;
let awaited: Promise<Rest> | undefined;

// One script, because Expo puts whatever two lazy scripts share into the first page's.
const fetchRest = async () => (arrived = await import('../screens'));

/** Like React's `lazy`, but it shows no fallback once the script is here. */
export function later<Props extends object>(pick: (rest: Rest) => ComponentType<Props>) {
  return function Later(props: Props) {
    return createElement(pick(arrived ?? use((awaited ??= fetchRest()))), props);
  };
}

const PAINT_MS = 100;

/** Fetches the script unasked, so that its screens open at once, and offline. */
export function usePrefetch(afterMs: number) {
  const [rest, setRest] = useState(arrived);
  const online = useAppSelector((state) => state.connection.online);
  // After a failure, it asks again when the connection changes.
  useEffect(() => {
    if (rest) return;
    const timer = setTimeout(() => fetchRest().then(setRest, () => undefined), afterMs);
    return () => clearTimeout(timer);
  }, [rest, online, afterMs]);
  return rest;
}

/** For what nobody should wait for. It is left out until the script is here. */
export function whenHere<Props extends object>(pick: (rest: Rest) => ComponentType<Props>) {
  return function WhenHere(props: Props) {
    const rest = usePrefetch(PAINT_MS);
    return rest && createElement(pick(rest), props);
  };
}
