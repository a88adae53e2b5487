import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from '../components/common/Confirm';
import { useGo } from '../navigation/screen';

export const DISCARD = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  action: 'Discard',
  dismiss: 'Keep editing',
};

/** Asks before a screen with unsaved work is left, or its browser tab closed. */
export function useLeaveWarning(hasUnsavedWork: boolean) {
  const go = useGo();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (await confirm(DISCARD)) go.dispatch(data.action);
  });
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
