import { useToday } from '../../hooks/useToday';
import { MonthGrid } from '../calendar/MonthGrid';
import { Chip } from '../common/Chips';
import { Sheet } from '../common/Sheet';
import { Inline } from '../common/Stack';
import { periodsAround, type Period } from './periods';

export function DatesSheet({ value, onPick }: { value?: Period; onPick(name?: string): void }) {
  return (
    <Sheet title="Shoot date" onClose={() => onPick(value?.name)}>
      <Inline wrap gap="xs">
        <Chip label="Any date" selected={!value} onPress={() => onPick(undefined)} />
        {periodsAround(useToday()).map(({ name, label }) => (
          <Chip
            key={name}
            label={label}
            selected={name === value?.name}
            onPress={() => onPick(name)}
          />
        ))}
      </Inline>
      <MonthGrid selected={value?.from === value?.to ? value?.from : undefined} onPick={onPick} />
    </Sheet>
  );
}
