import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from '../components/common/Confirm';
import { useGo } from '../navigation/screen';

export const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  action: 'Discard',
  dismiss: 'Keep editing',
};

/**
 * Asks before a screen with unsaved work is left, or its browser tab closed. Leaving during a save
 * waits for it, and does not happen if it fails.
 */
export function useLeaveWarning(hasUnsavedWork: boolean, isSaving = false) {
  const go = useGo();
  const confirm = useConfirm();
  const waiting = useRef<NavigationAction>(undefined);

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (isSaving) waiting.current = data.action;
    else if (await confirm(DISCARD)) go.dispatch(data.action);
  });
  useEffect(() => {
    if (isSaving) return;
    if (waiting.current && !hasUnsavedWork) go.dispatch(waiting.current);
    waiting.current = undefined;
  }, [isSaving, hasUnsavedWork, go]);
  useCloseWarning(hasUnsavedWork);
}

export function useCloseWarning(hasUnsavedWork: boolean) {
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedWork) return;
    const warn = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [hasUnsavedWork]);
}
