import type { ComponentProps } from 'react';
import { Field } from './Form';

type Props = Omit<ComponentProps<typeof Field>, 'label'>;

export function PhoneField(props: Props) {
  return (
    <Field
      label="Phone"
      hint="Optional. So that we can reach you on the day."
      type="tel"
      autoComplete="tel"
      {...props}
    />
  );
}

export function BrokerageField(props: Props) {
  return (
    <Field
      label="Brokerage"
      hint="Optional. It is shown with your name."
      autoComplete="organization"
      {...props}
    />
  );
}
