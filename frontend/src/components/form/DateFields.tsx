import { dayOf, instantAt, showDay, showTime, showZone, timeOf } from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { deviceTimeNote } from '../../utils/device';
import { MonthGrid } from '../calendar/MonthGrid';
import { Sheet } from '../common/Sheet';
import { Stack } from '../common/Stack';
import { FieldNote, type FieldProps } from './field';
import { FieldPair } from './FieldPair';
import { PickerField } from './PickerField';
import { TimeSheet } from './TimeSheet';

/** Its value is a plain day, YYYY-MM-DD. */
export function DayField({
  value,
  onChange,
  min,
  ...props
}: FieldProps<string> & { min?: string }) {
  return (
    <PickerField {...props} icon="calendar-outline" value={value && showDay(value)}>
      {(close) => (
        <Sheet title={props.label} onClose={close}>
          <MonthGrid
            selected={value}
            min={min}
            onPick={(day) => {
              close();
              onChange(day);
            }}
          />
        </Sheet>
      )}
    </PickerField>
  );
}

/** Its value is a wall-clock time, HH:mm. */
export function TimeField({ value, onChange, ...props }: FieldProps<string>) {
  return (
    <PickerField
      {...props}
      icon="clock-outline"
      value={value && showTime(`2000-01-01T${value}Z`, 'UTC')}
    >
      {(close) => (
        <TimeSheet title={props.label} value={value ?? '09:00'} onPick={onChange} onClose={close} />
      )}
    </PickerField>
  );
}

/** Its value is an instant, picked in the company's time zone. */
export function WhenField({
  label,
  value,
  onChange,
  error,
  hint,
  disabled,
  min,
}: FieldProps<string> & { min?: string }) {
  const zone = useMembership().company.timeZone;
  const now = useNow();
  const day = dayOf(value || now, zone);
  const time = value ? timeOf(value, zone) : '09:00';
  const here = value && deviceTimeNote(value, zone);
  return (
    <Stack gap="xs">
      <FieldPair>
        <DayField
          label={`${label} date`}
          value={value && day}
          min={min}
          disabled={disabled}
          onChange={(picked) => onChange(instantAt(picked, time, zone))}
        />
        <TimeField
          label={`${label} time`}
          value={value && time}
          disabled={disabled}
          onChange={(picked) => onChange(instantAt(day, picked, zone))}
        />
      </FieldPair>
      <FieldNote
        error={error}
        hint={value && here ? `Company time, ${showZone(value, zone)}. That is ${here}.` : hint}
      />
    </Stack>
  );
}
