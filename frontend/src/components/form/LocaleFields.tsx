import { CURRENCIES } from '@dormer/domain';
import { timeZoneNames } from '@dormer/domain/zones';
import { useMemo } from 'react';
import type { FieldProps } from './field';
import { ChoiceField } from './PickerField';

type Props = Omit<FieldProps<string>, 'label'>;

const FAMILIAR_ZONES: Record<string, string> = {
  'America/New_York': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific Time',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
};

function zoneOption(value: string) {
  const [region, ...place] = value.replaceAll('_', ' ').split('/');
  return {
    value,
    label: place.length ? `${place.at(-1)} (${FAMILIAR_ZONES[value] ?? region})` : value,
  };
}

export function TimeZoneField(props: Props) {
  const options = useMemo(
    () =>
      [...new Set([props.value || 'UTC', ...Object.keys(FAMILIAR_ZONES), ...timeZoneNames()])].map(
        zoneOption,
      ),
    [props.value],
  );
  return <ChoiceField label="Time zone" options={options} {...props} />;
}

const CURRENCY_OPTIONS = Object.entries(CURRENCIES).map(([value, { name }]) => ({
  value,
  label: `${name} (${value})`,
}));

export function CurrencyField(props: Props) {
  return <ChoiceField label="Currency" options={CURRENCY_OPTIONS} {...props} />;
}
