import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';
import { radius, usePalette, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  tone: Tone;
  size?: number;
}

export function Disc({ tone, size = 40, children }: Props & { children: ReactNode }) {
  const { tint } = usePalette().tones[tone];
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      {children}
    </View>
  );
}

export function IconDisc({ icon, tone, size = 44 }: Props & { icon: IconName }) {
  return (
    <Disc tone={tone} size={size}>
      <Icon name={icon} size={size / 2} color={usePalette().tones[tone].text} />
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
