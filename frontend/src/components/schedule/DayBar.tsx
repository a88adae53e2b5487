import { addDays, showWeekday } from '@dormer/domain';
import { useToday } from '../../hooks/useToday';
import { Button, IconButton } from '../common/Button';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';

export function DayBar({ day, onPick }: { day: string; onPick(day: string): void }) {
  const today = useToday();
  return (
    <Inline gap="none">
      <Stack fill>
        <Txt kind="cardTitle" role="heading" aria-level={2} aria-live="polite">
          {day === today ? `Today, ${showWeekday(day)}` : showWeekday(day)}
        </Txt>
      </Stack>
      {day !== today && <Button kind="text" label="Today" onPress={() => onPick(today)} />}
      <IconButton
        icon="chevron-left"
        label="Previous day"
        onPress={() => onPick(addDays(day, -1))}
      />
      <IconButton icon="chevron-right" label="Next day" onPress={() => onPick(addDays(day, 1))} />
    </Inline>
  );
}
