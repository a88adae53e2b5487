import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { radius, space, TOUCH_TARGET, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Inline } from './Stack';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

export function Chip({ label, icon, selected, ...props }: Action & { selected: boolean }) {
  const styles = useStyles();
  const palette = usePalette();
  const color = selected ? palette.onFill : palette.text;
  return (
    <Touchable
      {...props}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={styles.target}
    >
      <Inline gap="xs" style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Txt kind="small" numberOfLines={1} style={{ color }}>
          {label}
        </Txt>
      </Inline>
    </Touchable>
  );
}

/** The strip of filter chips above a list. */
export function ChipBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: palette.tones.neutral.tint,
  },
  selected: { backgroundColor: palette.primary },
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.md, alignItems: 'center' },
}));
