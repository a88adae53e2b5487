import { companySettings } from '@dormer/domain';
import type { FieldProps } from '../form/field';
import { TextField } from '../form/TextField';

export const paymentDetails = companySettings.pick({ paymentUrl: true, paymentInstructions: true });

interface Props {
  field(name: keyof typeof paymentDetails.shape): Omit<FieldProps<string>, 'label'>;
}

export function PaymentFields({ field }: Props) {
  return (
    <>
      <TextField
        label="Payment link"
        kind="url"
        placeholder="https://"
        hint="Your own page for taking cards or transfers, if you have one."
        {...field('paymentUrl')}
      />
      <TextField
        label="Payment instructions"
        kind="long"
        hint="Such as bank details, or where to send a check."
        {...field('paymentInstructions')}
      />
    </>
  );
}
