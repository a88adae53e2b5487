import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { themedStyles } from '../../styles/themedStyles';

/** Anything that can be pressed and is not a button. It shows the press. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  // In a browser, Space presses only what has the role of a button.
  const bySpace = props.role &&
    props.role !== 'button' && {
      onKeyDown(event: GestureResponderEvent & { key: string }) {
        if (event.key !== ' ' || props.disabled) return;
        event.preventDefault();
        props.onPress?.(event);
      },
    };
  return (
    <Pressable
      role="button"
      {...props}
      {...bySpace}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  pressed: { backgroundColor: palette.well, opacity: 0.85 },
  disabled: { opacity: 0.45 },
}));
