import { problemOf, type Input, type TeamCall } from '@dormer/domain';
import { useCallback, useRef, useState } from 'react';
import { useAppDispatch } from '../store/hooks';
import { perform } from '../store/perform';
import { toast } from '../store/toast.slice';

/** Gives the function that makes any write. It rejects with the server's refusal. */
export function usePerform() {
  const dispatch = useAppDispatch();
  return useCallback(
    <N extends TeamCall>(name: N, input: Input<N>) => dispatch(perform(name, input)),
    [dispatch],
  );
}

export function useToast() {
  const dispatch = useAppDispatch();
  return useCallback((message: string) => void dispatch(toast(message)), [dispatch]);
}

/** Wraps a press handler: it cannot run twice at once, and a failure is shown. */
export function usePress(onPress?: () => unknown) {
  const show = useToast();
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);

  function press() {
    if (isRunning.current) return;
    const work = onPress?.();
    if (!(work instanceof Promise)) return;
    isRunning.current = true;
    setBusy(true);
    void work
      .catch((error: unknown) => show(problemOf(error).message))
      .finally(() => {
        isRunning.current = false;
        setBusy(false);
      });
  }
  return { press, busy };
}
