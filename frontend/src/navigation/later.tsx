import { use, useEffect, type ComponentType } from 'react';
import { cache } from '../store/cache';
import { useAppSelector } from '../store/hooks';

type Rest = typeof import('../screens');

let arrived: Rest | undefined;
let awaited: Promise<Rest> | undefined;

// One script, because Expo puts whatever two lazy scripts share into the first page's.
const fetchRest = async () => (arrived = await import('../screens'));

/** Like React's `lazy`, but it shows no fallback once the script is here. */
export function later<Props extends object>(pick: (rest: Rest) => ComponentType<Props>) {
  return function Later(props: Props) {
    const Component = pick(arrived ?? use((awaited ??= fetchRest())));
    return <Component {...props} />;
  };
}

const PAINT_MS = 300;
const firstRead = cache.endpoints.read.select({ name: 'getPipeline', input: {} });

/** Fetches the other screens once the first is drawn, so that they open at once, and offline. */
export function usePrefetchedScreens() {
  const isDrawn = useAppSelector((state) => firstRead(state).data !== undefined);
  useEffect(() => {
    if (!isDrawn) return;
    // After a failure, the first screen that needs the script asks again.
    const timer = setTimeout(() => fetchRest().catch(() => undefined), PAINT_MS);
    return () => clearTimeout(timer);
  }, [isDrawn]);
}
