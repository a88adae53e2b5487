import { Txt } from '../common/Txt';

/** What `useDraft().field(name)` hands an input, with the words around it. */
export interface FieldProps<T, Changed = T> {
  label: string;
  value: T | null | undefined;
  onChange(value: Changed): void;
  error?: string;
  hint?: string;
  disabled?: boolean;
}

/** The line under a field: its error, or else its hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }) {
  if (error)
    return (
      <Txt kind="small" tone="danger" role="alert">
        {error}
      </Txt>
    );
  return hint ? (
    <Txt kind="caption" muted>
      {hint}
    </Txt>
  ) : null;
}
