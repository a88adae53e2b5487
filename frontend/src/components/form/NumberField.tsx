import { decimalsOf, fromDecimalText, toDecimalText } from '@dormer/domain';
import { useState } from 'react';
import { useMembership } from '../../hooks/useMembership';
import type { FieldProps } from './field';
import { TextField, type TextFieldProps } from './TextField';

/** Empty gives null, and what is no number gives NaN, which every schema refuses. */
interface Props
  extends
    FieldProps<number, number | null>,
    Pick<TextFieldProps, 'unit' | 'placeholder' | 'autoFocus' | 'onSubmit'> {
  /** Offers a keypad with a minus sign. */
  signed?: boolean;
}

interface Notation {
  decimals: number;
  show(value: number): string;
  fromScaled(scaled: number): number;
}

function DecimalField({
  value,
  onChange,
  signed,
  decimals,
  show,
  fromScaled,
  ...props
}: Props & Notation) {
  // What was typed stays as it is, "1." included, for as long as it stands for the value.
  const [typed, setTyped] = useState<{ text: string; value: number | null }>();

  function type(text: string) {
    const read = text.trim() === '' ? null : fromScaled(fromDecimalText(text, decimals) ?? NaN);
    setTyped({ text, value: read });
    onChange(read);
  }

  const shown = value == null || Number.isNaN(value) ? '' : show(value);
  const keypad = decimals > 0 ? 'decimal-pad' : 'number-pad';
  return (
    <TextField
      {...props}
      keyboardType={signed ? 'numbers-and-punctuation' : keypad}
      value={typed && Object.is(typed.value, value ?? null) ? typed.text : shown}
      onChange={type}
    />
  );
}

export function NumberField({ decimals = 0, ...props }: Props & { decimals?: number }) {
  return (
    <DecimalField
      {...props}
      decimals={decimals}
      show={String}
      fromScaled={(scaled) => scaled / 10 ** decimals}
    />
  );
}

/** Its value is in the minor unit of the company's currency. */
export function MoneyField(props: Props) {
  const { currency } = useMembership().company;
  const decimals = decimalsOf(currency);
  return (
    <DecimalField
      {...props}
      unit={currency}
      decimals={decimals}
      show={(minor) => toDecimalText(minor, decimals)}
      fromScaled={Number}
    />
  );
}
