import { MAX_MESSAGE_LENGTH, plural } from '@dormer/domain';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { usePermissions } from '../../hooks/useMembership';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { messageTyped } from '../../store/unsentMessages.slice';
import { radius, space, TOUCH_TARGET, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { IconButton } from '../common/Button';
import { centred } from '../common/Page';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';

const TALLEST = 132;

/** What is typed is kept by thread, so it is still there after looking at something else. */
export function Composer({ threadId, onSend }: { threadId: string; onSend(body: string): void }) {
  const styles = useStyles();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const disabled = !usePermissions().can('sendMessage', { offline: true });
  const text = useAppSelector((state) => state.unsentMessages.typed[threadId] ?? '');
  const onChange = (typed: string) => dispatch(messageTyped({ threadId, text: typed }));
  // A phone grows the field by itself. A browser has to be told.
  const [height, setHeight] = useState(TOUCH_TARGET);
  const body = text.trim();
  const excess = body.length - MAX_MESSAGE_LENGTH;
  const canSend = !disabled && body !== '' && excess <= 0;

  function send() {
    if (!canSend) return;
    onSend(body);
    onChange('');
  }

  /** Enter sends and Shift+Enter breaks the line. In an input method, Enter picks a word. */
  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  }

  const isBrowser = Platform.OS === 'web';
  return (
    <Stack style={styles.bar}>
      <Stack gap="xs" style={[centred('medium'), styles.inside]}>
        <Inline style={styles.line}>
          <TextInput
            multiline
            numberOfLines={isBrowser ? 1 : undefined}
            aria-label="Message"
            placeholder={disabled ? 'Read-only since the trial ended' : 'Write a message'}
            placeholderTextColor={palette.muted}
            readOnly={disabled}
            value={text}
            onChangeText={onChange}
            onKeyPress={isBrowser ? sendOnEnter : undefined}
            onContentSizeChange={({ nativeEvent }) => setHeight(nativeEvent.contentSize.height)}
            style={[styles.input, isBrowser && text !== '' && { height }]}
          />
          <IconButton
            icon="send"
            label="Send"
            color={palette.primary}
            disabled={!canSend}
            onPress={send}
          />
        </Inline>
        {excess > 0 && (
          <Txt kind="caption" tone="danger" role="alert">
            {`That is ${plural(excess, 'character')} too long for one message.`}
          </Txt>
        )}
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    backgroundColor: palette.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.divider,
  },
  inside: { padding: space.sm, paddingLeft: space.md },
  line: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: TALLEST,
    paddingHorizontal: 12,
    paddingVertical: 11,
    borderRadius: radius.section,
    fontSize: 16,
    lineHeight: 22,
    color: palette.text,
    backgroundColor: palette.tones.neutral.tint,
  },
}));
