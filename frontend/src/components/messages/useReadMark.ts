import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { usePerform } from '../../hooks/usePerform';
import { useAppSelector } from '../../store/hooks';

function onAppState(notify: () => void) {
  const changes = AppState.addEventListener('change', notify);
  return () => changes.remove();
}
const isAppInFront = () => AppState.currentState !== 'background';

/** Tells the server how far a thread has been read, while someone can really be reading it. */
export function useReadMark(threadId: string, unread = 0, number = 0) {
  const perform = usePerform();
  const online = useAppSelector((state) => state.connection.online);
  const isInFront = useSyncExternalStore(onAppState, isAppInFront);
  const isDue = useIsFocused() && isInFront && online && unread > 0 && number > 0;

  useEffect(() => {
    // If it fails, the thread merely stays unread.
    if (isDue) perform('markThreadRead', { threadId, number }).catch(() => undefined);
  }, [isDue, perform, threadId, number]);
}
