import { USUAL_DAY_HOURS, type DayHours } from '@dormer/domain';
import { StyleSheet } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { Inline, Stack } from '../common/Stack';
import { TimeField } from '../form/DateFields';
import type { FieldProps } from '../form/field';
import { CheckField } from '../form/SwitchField';

/** The hours of one day of the week, or null for a day off. */
export function WeekdayField({
  label,
  value,
  onChange,
  error,
}: FieldProps<DayHours, DayHours | null>) {
  const { isPhone } = useWidth();
  return (
    <Stack gap="xs" role="group" aria-label={label} style={!isPhone && styles.inOneRow}>
      <Stack fill={!isPhone}>
        <CheckField
          label={label}
          value={!!value}
          trailing={value ? undefined : 'Day off'}
          onChange={(works) => onChange(works ? USUAL_DAY_HOURS : null)}
        />
      </Stack>
      {value && (
        <Inline top fill={!isPhone}>
          <Stack fill>
            <TimeField
              label="From"
              value={value.from}
              onChange={(from) => onChange({ ...value, from })}
            />
          </Stack>
          <Stack fill>
            <TimeField
              label="Until"
              value={value.to}
              error={error}
              onChange={(to) => onChange({ ...value, to })}
            />
          </Stack>
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ inOneRow: { flexDirection: 'row' } });
