import { useSyncExternalStore } from 'react';

const CHECK_MS = 5000;

const thisMinute = () => `${new Date().toISOString().slice(0, 16)}:00.000Z`;

function subscribe(onTick: () => void) {
  const timer = setInterval(onTick, CHECK_MS);
  return () => clearInterval(timer);
}

/** The present instant, to the minute. */
export const useNow = () => useSyncExternalStore(subscribe, thisMinute);
