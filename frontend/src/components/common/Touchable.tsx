import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../styles/themedStyles';

/** Anything that can be pressed and is not a button. It shows the press. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  pressed: { backgroundColor: palette.well, opacity: 0.85 },
  disabled: { opacity: 0.45 },
}));
