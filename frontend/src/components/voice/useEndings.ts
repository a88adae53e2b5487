import { MAX_VOICE_NOTE_SECONDS } from '@dormer/domain';
import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useCloseWarning } from '../../hooks/useLeaveWarning';
import { useGo } from '../../navigation/screen';

/** Saves a recording when its time is up, when its screen is left, and when the app is put away. */
export function useEndings(seconds: number | undefined, save: () => Promise<void>) {
  const go = useGo();
  const isRecording = seconds !== undefined;
  const latestSave = useRef(save);
  useEffect(() => {
    latestSave.current = save;
    if (seconds === MAX_VOICE_NOTE_SECONDS) void save();
  });

  // The recorder goes with its screen, so the screen has to wait.
  usePreventRemove(isRecording, async ({ data }) => {
    await save();
    go.dispatch(data.action);
  });
  useFocusEffect(useCallback(() => () => void latestSave.current(), []));
  useCloseWarning(isRecording);

  useEffect(() => {
    // Not sooner: on Android, the permission dialog also counts as the background.
    if (!isRecording) return;
    const putAway = AppState.addEventListener('change', (state) => {
      if (state === 'background') void latestSave.current();
    });
    return () => putAway.remove();
  }, [isRecording]);
}
