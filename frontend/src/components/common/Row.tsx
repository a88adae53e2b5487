import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { usePress } from '../../hooks/usePerform';
import { radius, space, usePalette, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Stack';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface Props {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** In place of the icon. */
  leading?: ReactNode;
  tone?: Tone;
  /** A value or a pill, at the end of the row. */
  trailing?: ReactNode;
  /** A control of its own, beside the row. */
  control?: ReactNode;
  onPress?(): unknown;
  disabled?: boolean;
}

/** A line in a card or a sheet. */
export function Row({
  title,
  subtitle,
  icon,
  leading,
  tone,
  trailing,
  control,
  onPress,
  disabled,
}: Props) {
  const { tones } = usePalette();
  const { press, busy } = usePress(onPress);
  const content = (
    <>
      {icon ? <Icon name={icon} size={24} color={tone && tones[tone].text} /> : leading}
      <Stack fill gap="none">
        <Txt tone={tone}>{title}</Txt>
        {!!subtitle && (
          <Txt kind="small" muted>
            {subtitle}
          </Txt>
        )}
      </Stack>
      {typeof trailing === 'string' ? <Txt>{trailing}</Txt> : trailing}
    </>
  );
  return (
    <Inline>
      {onPress ? (
        <Touchable onPress={press} disabled={disabled} style={styles.row}>
          {content}
          {busy ? (
            <ActivityIndicator size={20} aria-label="Working" />
          ) : (
            !control && <Icon name="chevron-right" />
          )}
        </Touchable>
      ) : (
        <Stack style={styles.row}>{content}</Stack>
      )}
      {control}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: space.xxl,
    padding: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.field,
  },
});
