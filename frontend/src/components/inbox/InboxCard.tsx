import { showWhen, type InboxItem } from '@dormer/domain';
import type { Tone } from '../../styles/theme';
import { deviceTimeZone } from '../../utils/device';
import type { IconName } from '../common/Icon';
import { IconCard } from '../common/IconCard';
import { Pill } from '../common/Pill';
import { Inline } from '../common/Stack';
import { Txt } from '../common/Txt';

const LOOKS: Record<string, { icon: IconName; tone: Tone }> = {
  briefing: { icon: 'weather-sunset-up', tone: 'warning' },
  booking: { icon: 'calendar-check-outline', tone: 'success' },
  cancellation: { icon: 'calendar-remove-outline', tone: 'danger' },
  shoot: { icon: 'camera-outline', tone: 'info' },
  task: { icon: 'image-edit-outline', tone: 'accent' },
  invoice: { icon: 'receipt-text-outline', tone: 'success' },
  mail: { icon: 'email-outline', tone: 'danger' },
  time_off: { icon: 'beach', tone: 'neutral' },
};

export function InboxCard({ item, onPress }: { item: InboxItem; onPress(): void }) {
  const look = LOOKS[item.kind] ?? { icon: 'bell-outline', tone: 'neutral' };
  const isNew = !item.readAt;
  return (
    <IconCard {...look} onPress={onPress}>
      <Txt bold={isNew}>{item.title}</Txt>
      <Txt kind="small" muted>
        {item.body}
      </Txt>
      <Inline spread>
        <Txt kind="caption" muted>
          {showWhen(item.createdAt, deviceTimeZone())}
        </Txt>
        {isNew && <Pill label="New" tone="info" />}
      </Inline>
    </IconCard>
  );
}
