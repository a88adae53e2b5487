import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** The value as of the last pause in its changes. */
export function useDebounced<T>(value: T, pauseMs = PAUSE_MS) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), pauseMs);
    return () => clearTimeout(timer);
  }, [value, pauseMs]);
  return settled;
}
