import { dayOf, GENERAL_THREAD, showDayNear, showTime, type MessageThread } from '@dormer/domain';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { useAppSelector } from '../../store/hooks';
import { deviceTimeZone } from '../../utils/device';
import { IconCard } from '../common/IconCard';
import { Pill } from '../common/Pill';
import { Inline } from '../common/Stack';
import { Txt } from '../common/Txt';

function SentAt({ at }: { at: string }) {
  const zone = deviceTimeZone();
  const [day, today] = [dayOf(at, zone), useToday(zone)];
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
  const icon = id === GENERAL_THREAD ? 'account-group-outline' : 'home-outline';
  const hasUnsent = useAppSelector(({ unsentMessages }) =>
    unsentMessages.written.some(({ threadId, hasFailed }) => threadId === id && hasFailed),
  );
  return (
    <IconCard icon={icon} tone="info" selected={isOpen} onPress={onPress}>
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
        {hasUnsent && <Pill tone="danger" label="Unsent" />}
        {unread > 0 && <Pill tone="info" label={`${unread.toLocaleString('en-US')} new`} />}
      </Inline>
    </IconCard>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0 } });
