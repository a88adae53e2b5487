import { useSyncExternalStore } from 'react';

const CHECK_MS = 5000;

const thisMinute = () => `${new Date().toISOString().slice(0, 16)}:00.000Z`;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval>;

function subscribe(onTick: () => void) {
  if (listeners.size === 0)
    timer = setInterval(() => listeners.forEach((tick) => tick()), CHECK_MS);
  listeners.add(onTick);
  return () => {
    listeners.delete(onTick);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** The present instant, to the minute. */
export const useNow = () => useSyncExternalStore(subscribe, thisMinute);
