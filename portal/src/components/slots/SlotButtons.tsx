import { showTime } from '@dormer/domain';
import { useStorefront } from '../../hooks/useStorefront';
import { dateText, zoneText } from '../../utils/dates';
import styles from './SlotPicker.module.css';

interface Props {
  slots: string[];
  value: string;
  onChange(startAt: string): void;
}

/** Start times to press, under their days. */
export function SlotButtons({ slots, value, onChange }: Props) {
  const { timeZone } = useStorefront();
  const dates = slots.map((slot) => dateText(slot, timeZone));
  if (slots.length === 0) return null;
  return (
    <>
      {[...new Set(dates)].map((date) => (
        <div key={date} role="group" aria-label={date} className={styles.slots}>
          <strong>{date}</strong>
          {slots
            .filter((_, index) => dates[index] === date)
            .map((slot) => (
              <button
                key={slot}
                type="button"
                aria-pressed={slot === value}
                onClick={() => onChange(slot)}
              >
                {showTime(slot, timeZone)}
              </button>
            ))}
        </div>
      ))}
      <p className="small muted">Times are in {zoneText(timeZone)}.</p>
    </>
  );
}
