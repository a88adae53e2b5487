import { useState } from 'react';
import { TextInput } from 'react-native';
import { radius, space, TOUCH_TARGET, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Inline } from './Stack';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
}

export function SearchBox({ label, value, onChange }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const [hasFocus, setFocus] = useState(false);
  return (
    <Inline gap="none" style={[styles.box, hasFocus && styles.focused]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocus(true)}
        onBlur={() => setFocus(false)}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    paddingLeft: 12,
    borderRadius: radius.section,
    backgroundColor: palette.tones.neutral.tint,
  },
  focused: { boxShadow: `0 0 0 2px ${palette.primary}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontSize: 16,
    color: palette.text,
  },
}));
