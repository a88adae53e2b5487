import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { shallowEqual } from 'react-redux';
import { ACCOUNT_KEY } from '../../store/deviceStorage';
import { useAppStore } from '../../store/hooks';
import { saveSnapshot } from '../../store/snapshot';
import type { State, Store, Thunk } from '../../store/store';
import { saveUnfinished, unfinishedOf } from '../../store/unfinished';

const SAVE_AFTER_MS = 1000;

/** Saves part of the state soon after it changes, and before the app is put away. */
function keepSaved(store: Store, partOf: (state: State) => object, saving: () => Thunk<unknown>) {
  let saved: object | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function save() {
    clearTimeout(timer);
    timer = undefined;
    const part = partOf(store.getState());
    if (!shallowEqual(part, saved)) store.dispatch(saving());
    saved = part;
  }
  const unsubscribe = store.subscribe(() => (timer ??= setTimeout(save, SAVE_AFTER_MS)));
  const leaving = AppState.addEventListener('change', (state) => state !== 'active' && save());
  return () => {
    unsubscribe();
    leaving.remove();
    clearTimeout(timer);
  };
}

/** Keeps on the device what the app would open from. */
export function useSnapshots(accountId: string) {
  const store = useAppStore();

  useEffect(() => {
    const otherTabs = new AbortController();
    const endings = [
      keepSaved(store, ({ session, cache }) => [session.me, cache.queries], saveSnapshot),
      keepSaved(store, unfinishedOf, saveUnfinished),
      () => otherTabs.abort(),
    ];
    const stop = () => endings.forEach((end) => end());

    // Tabs share one cookie, so when one changes account the others must not carry on as before.
    function followOtherTab({ key, newValue }: StorageEvent) {
      if (key !== ACCOUNT_KEY || newValue === accountId) return;
      stop();
      window.location.reload();
    }
    if (Platform.OS === 'web')
      window.addEventListener('storage', followOtherTab, { signal: otherTabs.signal });
    return stop;
  }, [store, accountId]);
}
