import { plural } from '@dormer/domain';
import { useState } from 'react';
import { useRead } from '../../hooks/useRead';
import { MonthGrid } from '../calendar/MonthGrid';
import { Section } from '../common/Section';

interface Props {
  day: string;
  photographerId?: string;
  onPick(day: string): void;
}

/** A month with a dot on each day that has shoots. */
export function MonthCard({ day, photographerId, onPick }: Props) {
  const [month, setMonth] = useState<string>();
  const { data } = useRead('getScheduleMonth', month ? { day: month, photographerId } : null);
  const marks = data?.days.map((each) => [each.day, plural(each.shoots, 'shoot')]) ?? [];
  return (
    <Section>
      <MonthGrid
        selected={day}
        marks={Object.fromEntries(marks)}
        onPick={onPick}
        onMonth={setMonth}
      />
    </Section>
  );
}
