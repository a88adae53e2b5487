import { useId, type ComponentProps, type ReactNode, type SyntheticEvent } from 'react';
import { Button } from './Button';
import styles from './Form.module.css';
import { Notice } from './Surfaces';

type FieldProps = ComponentProps<'input'> &
  ComponentProps<'textarea'> & { label: string; hint?: string; error?: string };

/** A labelled input, or with `rows` a text area, with its error under it. */
export function Field({ label, hint, error, ...props }: FieldProps) {
  const id = useId();
  const Control = props.rows ? 'textarea' : 'input';
  const note = error ?? hint;
  return (
    <div className={`stack tight ${styles.field}`}>
      <label htmlFor={id}>{label}</label>
      <Control {...props} id={id} aria-invalid={!!error} aria-describedby={note && `${id}-note`} />
      {note && (
        <p id={`${id}-note`} role={error && 'alert'}>
          {note}
        </p>
      )}
    </div>
  );
}

interface FormProps {
  draft: { submit(event: SyntheticEvent): unknown; isSubmitting: boolean; problem?: string };
  submitLabel: string;
  children: ReactNode;
}

export function Form({ draft, submitLabel, children }: FormProps) {
  return (
    <form noValidate className="stack" onSubmit={draft.submit}>
      {children}
      {draft.problem && <Notice tone="danger">{draft.problem}</Notice>}
      <Button type="submit" busy={draft.isSubmitting}>
        {submitLabel}
      </Button>
    </form>
  );
}
