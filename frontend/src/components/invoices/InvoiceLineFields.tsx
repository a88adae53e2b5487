import { MAX_INVOICE_LINES, type invoiceDraft, type InvoiceLine } from '@dormer/domain';
import type * as z from 'zod';
import { StyleSheet } from 'react-native';
import type { Draft } from '../../hooks/useDraft';
import { Button, IconButton } from '../common/Button';
import { Inline, Stack } from '../common/Stack';
import { FieldNote } from '../form/field';
import { MoneyField, NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';

type InvoiceForm = Draft<z.input<typeof invoiceDraft>>;

/** A discount stays one while its amount is being typed, and has no sign to tell by. */
type TypedLine = InvoiceLine & { isDiscount?: boolean };

export const asTypedLine = (line: InvoiceLine): TypedLine => ({
  ...line,
  isDiscount: line.unit < 0,
});

const EXTRAS = [
  { button: 'Line', label: '' },
  { button: 'Travel', label: 'Travel' },
  { button: 'Discount', label: 'Discount', isDiscount: true },
];

export function InvoiceLineFields({ draft }: { draft: InvoiceForm }) {
  const { lines } = draft.values;
  return (
    <Stack gap="lg">
      {lines.map((line, index) => (
        <Line key={index} draft={draft} line={line} index={index} />
      ))}
      <FieldNote error={draft.field('lines').error} />
      <Inline wrap>
        {EXTRAS.map(({ button, ...extra }) => (
          <Button
            key={button}
            kind="outlined"
            icon="plus"
            label={button}
            description={`Add ${button.toLowerCase()}`}
            disabled={lines.length >= MAX_INVOICE_LINES}
            onPress={() => draft.set('lines', [...lines, { ...extra, qty: 1, unit: NaN }])}
          />
        ))}
      </Inline>
    </Stack>
  );
}

function Line({ draft, line, index }: { draft: InvoiceForm; line: TypedLine; index: number }) {
  const unit = draft.field(`lines.${index}.unit`);
  const others = draft.values.lines.filter((_, at) => at !== index);
  return (
    <Stack gap="sm" role="group" aria-label={`Line ${index + 1}`}>
      <Inline>
        <Stack fill>
          <TextField label="Description" {...draft.field(`lines.${index}.label`)} />
        </Stack>
        <IconButton
          icon="delete-outline"
          label={`Remove line ${index + 1}`}
          onPress={() => draft.set('lines', others)}
        />
      </Inline>
      <Inline top>
        <Stack style={styles.quantity}>
          <NumberField label="Quantity" {...draft.field(`lines.${index}.qty`)} />
        </Stack>
        <Stack fill>
          {line.isDiscount ? (
            <MoneyField
              label="Amount off"
              error={unit.error}
              value={unit.value && -unit.value}
              onChange={(off) => unit.onChange(off && -Math.abs(off))}
            />
          ) : (
            <MoneyField label="Price" {...unit} />
          )}
        </Stack>
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ quantity: { width: '36%' } });
