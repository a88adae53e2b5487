import { addDays, CALENDAR_DAYS, dayOf, daysBetween } from '@dormer/domain';
import { useEffect, useState } from 'react';
import { Loaded } from '../States';
import { toast } from '../Toasts';
import { useStorefront } from '../../hooks/useStorefront';
import { DayGrid } from './DayGrid';
import { whenText } from '../../utils/dates';
import { SlotButtons } from './SlotButtons';
import styles from './SlotPicker.module.css';
import { useOpenDays, type Shoot } from './useOpenDays';

interface Props {
  shoot: Shoot;
  /** The day to open on, in place of today. */
  firstDay?: string;
  /** A start time, or blank. */
  value: string;
  /** Keeps the time even if it is no longer open, as when the client's own booking has taken it. */
  isHeld?: boolean;
  onChange(startAt: string): void;
}

/** The Sunday that starts the calendar's page with `day` on it. The first page has this week. */
function pageStartOf(day: string, today: string) {
  const first = addDays(today, -new Date(today).getUTCDay());
  const page = Math.max(0, Math.floor(daysBetween(first, day) / CALENDAR_DAYS));
  return addDays(first, page * CALENDAR_DAYS);
}

/** A calendar of the days that have room, and one day's slots. */
export function SlotPicker({ shoot, firstDay, value, isHeld, onChange }: Props) {
  const { timeZone } = useStorefront();
  const [today] = useState(() => dayOf(new Date().toISOString(), timeZone));
  const chosenDay = value && dayOf(value, timeZone);
  // The calendar follows a time that is chosen elsewhere, such as in the chat.
  const [browsing, browse] = useState({ value, day: chosenDay || firstDay || today });
  if (browsing.value !== value) browse({ value, day: chosenDay || browsing.day });

  const from = pageStartOf(browsing.day, today);
  const { reading, isCurrent } = useOpenDays(shoot, from);
  const days = reading.data?.days ?? [];
  const shown = days.find(({ day }) => day >= browsing.day) ?? days[0];

  const isOnPage = chosenDay >= from && chosenDay < addDays(from, CALENDAR_DAYS);
  const isLost =
    !isHeld && isCurrent && isOnPage && !days.some(({ slots }) => slots.includes(value));
  useEffect(() => {
    if (!isLost) return;
    toast(`${whenText(value, timeZone)} is no longer open. Please choose another time.`);
    onChange('');
  }, [isLost, value, timeZone, onChange]);

  return (
    <div className={styles.picker}>
      <DayGrid
        from={from}
        today={today}
        open={days.map(({ day }) => day)}
        value={shown?.day}
        onChange={(day) => browse({ value, day })}
      />
      <div className="stack">
        <Loaded from={reading}>
          {() =>
            shown ? (
              <SlotButtons slots={shown.slots} value={value} onChange={onChange} />
            ) : (
              <p className="muted">There is no room in these weeks. Please try later ones.</p>
            )
          }
        </Loaded>
      </div>
    </div>
  );
}
