import { addDays, CALENDAR_DAYS } from '@dormer/domain';
import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import { Button } from '../Button';
import styles from './SlotPicker.module.css';

const inUtc = (options: Intl.DateTimeFormatOptions) =>
  new Intl.DateTimeFormat('en-US', { ...options, timeZone: 'UTC' });
const MONTHS = inUtc({ month: 'short', year: 'numeric' });
const MONTH = inUtc({ month: 'short' });
const WEEKDAY = inUtc({ weekday: 'narrow' });
const IN_FULL = inUtc({ dateStyle: 'full' });

interface Props {
  from: string;
  today: string;
  open: string[];
  value?: string;
  onChange(day: string): void;
}

/** Whole weeks and not a month, so that the end of a month still shows the days ahead. */
export function DayGrid({ from, today, open, value, onChange }: Props) {
  const days = Array.from({ length: CALENDAR_DAYS }, (_, index) => addDays(from, index));
  return (
    <div className="stack tight">
      <div className="inline spread">
        <Button
          kind="text"
          icon={mdiChevronLeft}
          aria-label="Earlier weeks"
          disabled={from <= today}
          onClick={() => onChange(addDays(from, -CALENDAR_DAYS))}
        />
        <strong aria-live="polite">
          {MONTHS.formatRange(new Date(from), new Date(addDays(from, CALENDAR_DAYS - 1)))}
        </strong>
        <Button
          kind="text"
          icon={mdiChevronRight}
          aria-label="Later weeks"
          onClick={() => onChange(addDays(from, CALENDAR_DAYS))}
        />
      </div>
      <div role="group" aria-label="Days" className={styles.days}>
        {days.slice(0, 7).map((day) => (
          <small key={day} aria-hidden className="muted">
            {WEEKDAY.format(new Date(day))}
          </small>
        ))}
        {days.map((day) => (
          <button
            key={day}
            type="button"
            aria-label={IN_FULL.format(new Date(day))}
            aria-pressed={day === value}
            aria-current={day === today ? 'date' : undefined}
            disabled={!open.includes(day)}
            onClick={() => onChange(day)}
          >
            {day.endsWith('-01') && <small>{MONTH.format(new Date(day))}</small>}
            {new Date(day).getUTCDate()}
          </button>
        ))}
      </div>
    </div>
  );
}
