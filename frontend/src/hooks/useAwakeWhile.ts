import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen from locking, which would stop a recording or an upload. A device may refuse. */
export function useAwakeWhile(isWorking: boolean) {
  const tag = useId();
  useEffect(() => {
    if (!isWorking) return;
    const awake = activateKeepAwakeAsync(tag).catch(() => undefined);
    return () => void awake.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }, [isWorking, tag]);
}
