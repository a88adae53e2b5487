import { showWhen, type InboxItem } from '@dormer/domain';
import { View } from 'react-native';
import { useMembership } from '../../hooks/useMembership';
import { radius, space, usePalette, type Tone } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Icon, type IconName } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Inline, Stack } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { Txt } from '../common/Txt';

const LOOKS: Record<string, { icon: IconName; tone: Tone }> = {
  briefing: { icon: 'weather-sunset-up', tone: 'warning' },
  booking: { icon: 'calendar-check-outline', tone: 'success' },
  shoot: { icon: 'camera-outline', tone: 'info' },
  task: { icon: 'image-edit-outline', tone: 'accent' },
  invoice: { icon: 'receipt-text-outline', tone: 'success' },
  time_off: { icon: 'beach', tone: 'neutral' },
};

export function InboxCard({ item, onPress }: { item: InboxItem; onPress(): void }) {
  const styles = useStyles();
  const { timeZone } = useMembership().company;
  const { icon, tone } = LOOKS[item.kind] ?? { icon: 'bell-outline', tone: 'neutral' };
  const { text, tint } = usePalette().tones[tone];
  const isNew = !item.readAt;
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <View style={[styles.disc, { backgroundColor: tint }]}>
        <Icon name={icon} size={22} color={text} />
      </View>
      <Stack fill gap="xs">
        <Txt bold={isNew}>{item.title}</Txt>
        <Txt kind="small" muted>
          {item.body}
        </Txt>
        <Inline spread>
          <Txt kind="caption" muted>
            {showWhen(item.createdAt, timeZone)}
          </Txt>
          {isNew && <Pill label="New" tone="info" />}
        </Inline>
      </Stack>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
