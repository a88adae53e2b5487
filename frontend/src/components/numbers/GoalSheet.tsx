import { amount } from '@dormer/domain';
import * as z from 'zod';
import { useDraft } from '../../hooks/useDraft';
import { usePerform } from '../../hooks/usePerform';
import { FormSheet } from '../form/FormFrames';
import { MoneyField } from '../form/NumberField';

const schema = z.object({ revenueGoalAmount: amount.nullable() });

interface Props {
  year: number;
  goal: number | null;
  onClose(): void;
}

export function GoalSheet({ year, goal, onClose }: Props) {
  const perform = usePerform();
  const draft = useDraft(schema, { revenueGoalAmount: goal }, (values) =>
    perform('updateCompany', { ...values, revenueGoalYear: year }).then(onClose),
  );
  return (
    <FormSheet
      title={`Goal for ${year}`}
      draft={draft}
      call="updateCompany"
      submitLabel="Save goal"
      onClose={onClose}
    >
      <MoneyField
        label="Revenue goal"
        hint="Invoices count toward it, with their tax, on the day they are paid."
        autoFocus
        onSubmit={draft.submit}
        {...draft.field('revenueGoalAmount')}
      />
    </FormSheet>
  );
}
