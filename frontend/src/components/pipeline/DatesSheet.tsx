import { showDay } from '@dormer/domain';
import moment from 'moment';
import { useToday } from '../../hooks/useToday';
import { MonthGrid } from '../calendar/MonthGrid';
import { Chip } from '../common/Chips';
import { Sheet } from '../common/Sheet';
import { Inline } from '../common/Stack';

export interface Dates {
  label: string;
  from: string;
  to: string;
}

const PERIODS = [
  ['Today', 'day', 0],
  ['Tomorrow', 'day', 1],
  ['This week', 'week', 0],
  ['Next week', 'week', 1],
  ['Last week', 'week', -1],
  ['This month', 'month', 0],
  ['Last month', 'month', -1],
] as const;

export function DatesSheet({ value, onPick }: { value?: Dates; onPick(dates?: Dates): void }) {
  const today = useToday();
  const periods = PERIODS.map(([label, unit, ahead]) => {
    const within = moment(today).add(ahead, unit);
    return {
      label,
      from: within.startOf(unit).format('YYYY-MM-DD'),
      to: within.endOf(unit).format('YYYY-MM-DD'),
    };
  });
  return (
    <Sheet title="Shoot date" onClose={() => onPick(value)}>
      <Inline wrap gap="xs">
        <Chip label="Any date" selected={!value} onPress={() => onPick(undefined)} />
        {periods.map((period) => (
          <Chip
            key={period.label}
            label={period.label}
            selected={period.label === value?.label}
            onPress={() => onPick(period)}
          />
        ))}
      </Inline>
      <MonthGrid
        selected={value?.from === value?.to ? value?.from : undefined}
        onPick={(day) => onPick({ label: showDay(day), from: day, to: day })}
      />
    </Sheet>
  );
}
