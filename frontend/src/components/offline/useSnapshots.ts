import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { ACCOUNT_KEY } from '../../store/deviceStorage';
import { useAppStore } from '../../store/hooks';
import { saveSnapshot } from '../../store/snapshot';

const SAVE_AFTER_MS = 1000;

/** Saves what the app would open from, soon after it changes and before the app is put away. */
export function useSnapshots(accountId: string) {
  const store = useAppStore();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function save() {
      clearTimeout(timer);
      timer = undefined;
      void store.dispatch(saveSnapshot());
    }
    const unsubscribe = store.subscribe(() => (timer ??= setTimeout(save, SAVE_AFTER_MS)));
    const leaving = AppState.addEventListener('change', (state) => state !== 'active' && save());
    const otherTabs = new AbortController();

    function stop() {
      unsubscribe();
      leaving.remove();
      otherTabs.abort();
      clearTimeout(timer);
    }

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
