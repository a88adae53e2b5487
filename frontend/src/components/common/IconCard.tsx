import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../../styles/theme';
import { IconDisc } from './Disc';
import type { IconName } from './Icon';
import { useCardStyles } from './ListCard';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  tone: Tone;
  selected?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** A list's card for a few lines of text, beside an icon of their kind. */
export function IconCard({ icon, tone, selected, onPress, children }: Props) {
  const look = useCardStyles();
  return (
    <Touchable
      aria-current={selected}
      onPress={onPress}
      style={[look.card, selected && look.selected, styles.row]}
    >
      <IconDisc icon={icon} tone={tone} />
      <Stack fill gap="xs">
        {children}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, padding: space.md },
});
