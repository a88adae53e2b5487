import { plural } from '@dormer/domain';
import { useState } from 'react';
import { MonthGrid } from '../calendar/MonthGrid';
import { Section } from '../common/Section';
import { useShootCounts } from './useShootCounts';

interface Props {
  day: string;
  photographerId?: string;
  onPick(day: string): void;
}

/** A month with a dot on each day that has shoots. */
export function MonthCard({ day, photographerId, onPick }: Props) {
  const [month, setMonth] = useState(day);
  const counts = useShootCounts(month, photographerId);
  const marks = Object.fromEntries(counts.map((each) => [each.day, plural(each.shoots, 'shoot')]));
  return (
    <Section>
      <MonthGrid selected={day} marks={marks} onPick={onPick} onMonth={setMonth} />
    </Section>
  );
}
