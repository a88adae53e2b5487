import { MAX_VOICE_NOTE_SECONDS } from '@dormer/domain';
import { useState } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import { radius, space, usePalette } from '../../styles/theme';
import { IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { Notice } from '../common/Notice';
import { Inline, Stack } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { Txt } from '../common/Txt';
import { showClock } from './showClock';
import type { useRecorder } from './useRecorder';

const HOLD_MS = 250;
// A thumb drifts while its owner walks and talks.
const DRIFT = 200;

function MicrophoneDenied() {
  const isBrowser = Platform.OS === 'web';
  const where = isBrowser
    ? 'this site’s settings, beside the address bar'
    : 'your phone’s settings';
  return (
    <Notice
      tone="warning"
      icon="microphone-off"
      action={!isBrowser && { label: 'Open settings', onPress: () => Linking.openSettings() }}
    >
      {`Dormer needs the microphone for voice notes. Allow it in ${where}.`}
    </Notice>
  );
}

/** Held, it records until it is let go. Tapped, as keyboards and screen readers do, it toggles. */
export function RecordButton({
  recorder,
  disabled,
}: {
  recorder: ReturnType<typeof useRecorder>;
  disabled: boolean;
}) {
  const [isHeld, setHeld] = useState(false);
  const { seconds } = recorder;
  const isRecording = seconds !== undefined;
  const tone = isRecording ? 'danger' : 'info';
  const { text, tint } = usePalette().tones[tone];
  const ending = isHeld ? 'Release to save' : 'Stop and save';

  return (
    <Stack>
      <Inline>
        <Touchable
          aria-label={isRecording ? ending : 'Record a voice note'}
          disabled={disabled && !isRecording}
          cancelable={!isHeld}
          delayLongPress={HOLD_MS}
          pressRetentionOffset={DRIFT}
          onPress={isRecording ? recorder.save : recorder.start}
          onLongPress={() => {
            setHeld(true);
            void recorder.start();
          }}
          onPressOut={() => {
            setHeld(false);
            if (isHeld) void recorder.save();
          }}
          style={[styles.button, { backgroundColor: tint }]}
        >
          <Icon name={isRecording ? 'stop-circle' : 'microphone'} size={28} color={text} />
          <Stack fill gap="none">
            <Txt kind="label" tone={tone} selectable={false}>
              {isRecording ? ending : 'Hold to record'}
            </Txt>
            <Txt kind="small" tone={tone} selectable={false}>
              {isRecording
                ? `${showClock(seconds)} of ${showClock(MAX_VOICE_NOTE_SECONDS)}`
                : 'Or tap to record hands-free'}
            </Txt>
          </Stack>
        </Touchable>
        {isRecording && !isHeld && (
          <IconButton icon="delete-outline" label="Discard recording" onPress={recorder.discard} />
        )}
      </Inline>
      {recorder.isDenied && <MicrophoneDenied />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: space.huge,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.section,
  },
});
