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
  return (
    <Inline gap="none" style={styles.box}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={onChange}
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
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    borderRadius: radius.section,
    fontSize: 16,
    color: palette.text,
  },
}));
