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

/** A plain value that follows from the time. Its component redraws only when that value changes. */
export const useClock = <T>(read: (now: string) => T) =>
  useSyncExternalStore(subscribe, () => read(thisMinute()));

/** The present instant, to the minute. */
export const useNow = () => useClock((now) => now);
