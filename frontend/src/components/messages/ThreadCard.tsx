import { dayOf, GENERAL_THREAD, showTime, type MessageThread } from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { radius, space, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Icon } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Inline, Stack } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { Txt } from '../common/Txt';
import { showDayNear } from './Bubbles';

function SentAt({ at }: { at: string }) {
  const styles = useStyles();
  const zone = useMembership().company.timeZone;
  const [day, today] = [dayOf(at, zone), useToday()];
  return (
    <Txt kind="caption" muted style={styles.time}>
      {day === today ? showTime(at, zone) : showDayNear(day, today)}
    </Txt>
  );
}

interface Props {
  thread: MessageThread;
  isOpen: boolean;
  onPress(): void;
}

export function ThreadCard({ thread: { id, title, unread, latest }, isOpen, onPress }: Props) {
  const styles = useStyles();
  const { primary } = usePalette();
  return (
    <Touchable aria-current={isOpen} onPress={onPress} style={[styles.card, isOpen && styles.open]}>
      <Icon
        name={id === GENERAL_THREAD ? 'account-group-outline' : 'home-outline'}
        size={24}
        color={primary}
      />
      <Stack fill gap="xs">
        <Inline spread>
          <Txt kind="label" numberOfLines={1}>
            {title}
          </Txt>
          {latest && <SentAt at={latest.sentAt} />}
        </Inline>
        <Inline spread>
          <Txt kind="small" muted={unread === 0} numberOfLines={1}>
            {latest ? `${latest.memberName}: ${latest.body}` : 'For the whole team'}
          </Txt>
          {unread > 0 && <Pill tone="info" label={`${unread.toLocaleString('en-US')} new`} />}
        </Inline>
      </Stack>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  open: { backgroundColor: palette.tones.info.tint },
  time: { flexShrink: 0 },
}));
