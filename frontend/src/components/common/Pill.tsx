import { StyleSheet } from 'react-native';
import { radius, space, usePalette, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Txt } from './Txt';

export function Pill({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const { text, tint } = usePalette().tones[tone];
  return (
    <Inline gap="xs" style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Txt kind="caption" bold tone={tone}>
        {label}
      </Txt>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radius.pill },
});
