import { useEffect, useId, useSyncExternalStore } from 'react';

let layers: string[] = [];
const listeners = new Set<() => void>();

function setLayers(next: string[]) {
  layers = next;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The sheets and viewers that cover the app, from the lowest up. */
export const openLayers = () => layers;

export const useOpenLayers = () => useSyncExternalStore(subscribe, openLayers);

/** Counts its component among them while it is drawn, and gives its id. */
export function useOwnLayer() {
  const id = useId();
  useEffect(() => {
    setLayers([...layers, id]);
    return () => setLayers(layers.filter((each) => each !== id));
  }, [id]);
  return id;
}
