import { Pressable, StyleSheet, Switch } from 'react-native';
import { radius, space, usePalette } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Inline, Stack } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { Txt } from '../common/Txt';
import { FieldNote, type FieldProps } from './field';

export function SwitchField({ label, value, onChange, disabled, ...note }: FieldProps<boolean>) {
  const palette = usePalette();
  // react-native-web colours the thumb of a switch that is on by a property of its own.
  const thumb = { thumbColor: palette.onHeader, activeThumbColor: palette.onHeader };
  return (
    <Inline gap="md" style={styles.row}>
      {/* The switch alone is too small for a thumb. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => disabled || onChange(!value)}
        style={styles.words}
      >
        <Txt>{label}</Txt>
        <FieldNote {...note} />
      </Pressable>
      <Switch
        {...thumb}
        aria-label={label}
        value={!!value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ true: palette.primary, false: palette.border }}
      />
    </Inline>
  );
}

export function CheckField({
  label,
  value,
  onChange,
  disabled,
  trailing,
  ...note
}: FieldProps<boolean> & { trailing?: string }) {
  const palette = usePalette();
  return (
    <Touchable
      role="checkbox"
      aria-checked={!!value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.check}
    >
      <Inline gap="md" style={styles.row}>
        <Icon
          name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={value ? palette.primary : undefined}
        />
        <Stack fill gap="none">
          <Txt>{label}</Txt>
          <FieldNote {...note} />
        </Stack>
        {trailing && <Txt>{trailing}</Txt>}
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: space.xxl, paddingVertical: space.xs },
  words: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  check: { borderRadius: radius.field },
});
