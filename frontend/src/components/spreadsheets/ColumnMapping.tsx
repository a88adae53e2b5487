import { importField, type ImportField, type ImportMapping, type Output } from '@dormer/domain';
import { usePermissions } from '../../hooks/useMembership';
import { Section } from '../common/Section';
import { ChoiceField } from '../form/PickerField';

const LABELS: Record<ImportField, string> = {
  name: 'Client’s name',
  firstName: 'First name',
  lastName: 'Last name',
  email: 'E-mail',
  phone: 'Phone',
  brokerage: 'Brokerage',
  address: 'Property address',
  addressPart: 'Unit, city, state or ZIP',
  date: 'Shoot date',
  time: 'Time of day',
  service: 'Services',
  amount: 'Amount',
  currency: 'Currency',
  status: 'Order status',
  cancelled: 'Cancelled (yes or no)',
};

const OPTIONS = [
  { value: null, label: 'Not imported' },
  ...importField.options.map((value) => ({ value, label: LABELS[value] })),
];

interface Props {
  file: Output<'startImport'>;
  mapping: ImportMapping;
  onChange(mapping: ImportMapping): void;
}

/** What each of the file's columns becomes. Empty columns are not shown. */
export function ColumnMapping({ file, mapping, onChange }: Props) {
  const disabled = !usePermissions().can('previewImport');
  return (
    <Section title="Columns" icon="table-column">
      {file.samples.map(
        (values, column) =>
          values.length > 0 && (
            <ChoiceField<ImportField | null>
              key={column}
              label={file.columns[column] || `Column ${column + 1}`}
              hint={values.join(' · ').replace(/\s+/g, ' ')}
              options={OPTIONS}
              value={mapping[column]}
              disabled={disabled}
              onChange={(field) =>
                onChange(mapping.map((was, at) => (at === column ? field : was)))
              }
            />
          ),
      )}
    </Section>
  );
}
