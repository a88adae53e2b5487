import { StyleSheet } from 'react-native';
import {
  ActivityIndicator,
  Button as PaperButton,
  IconButton as PaperIconButton,
} from 'react-native-paper';
import { usePress } from '../../hooks/usePerform';
import { radius, space, TOUCH_TARGET, usePalette } from '../../styles/theme';
import type { IconName } from './Icon';

/** If `onPress` returns a promise, the control shows that it is busy, and shows a failure. */
export interface Action {
  label: string;
  onPress(): unknown;
  icon?: IconName;
  disabled?: boolean;
}

interface ButtonProps extends Action {
  kind?: 'primary' | 'create' | 'danger' | 'outlined' | 'text';
  /** For screen readers, where the label alone is unclear. */
  description?: string;
  busy?: boolean;
}

// Paper's own, which `loading` shows, has no name for a screen reader.
const spinner = ({ size, color }: { size: number; color: string }) => (
  <ActivityIndicator size={size} color={color} aria-label="Working" />
);

export function Button({
  label,
  onPress,
  kind = 'primary',
  description,
  busy,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const pressing = usePress(onPress);
  const isFilled = kind !== 'outlined' && kind !== 'text';
  return (
    <PaperButton
      {...props}
      mode={isFilled ? 'contained' : kind}
      buttonColor={isFilled ? palette[kind] : undefined}
      accessibilityLabel={description ?? label}
      icon={busy || pressing.busy ? spinner : props.icon}
      onPress={pressing.press}
      contentStyle={styles.button}
    >
      {label}
    </PaperButton>
  );
}

export function IconButton({
  label,
  onPress,
  color,
  ...props
}: Action & { icon: IconName; color?: string }) {
  const { press, busy } = usePress(onPress);
  return (
    <PaperIconButton
      {...props}
      accessibilityLabel={label}
      iconColor={color}
      icon={busy ? spinner : props.icon}
      onPress={press}
      style={styles.icon}
    />
  );
}

/** The green round button in a list's corner. */
export function CreateButton({ label, icon = 'plus', onPress, disabled }: Action) {
  const palette = usePalette();
  const { press, busy } = usePress(onPress);
  return (
    <PaperIconButton
      icon={busy ? spinner : icon}
      accessibilityLabel={label}
      disabled={disabled}
      onPress={press}
      iconColor={palette.onFill}
      style={[
        styles.icon,
        styles.create,
        {
          backgroundColor: disabled ? palette.divider : palette.create,
          boxShadow: palette.liftedShadow,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET },
  icon: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, borderRadius: radius.pill },
  create: { position: 'absolute', right: space.md, bottom: space.md, width: 56, height: 56 },
});
