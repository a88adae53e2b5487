import type { Input } from '@dormer/domain';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import { useGo } from '../navigation/screen';
import { useDraft } from './useDraft';
import { useMembership } from './useMembership';
import { usePerform, useToast } from './usePerform';

/** The form of a screen that holds some of the company's settings. */
export function useCompanyDraft<Values extends FieldValues>(
  schema: z.ZodType<Input<'updateCompany'>, Values>,
) {
  const go = useGo();
  const perform = usePerform();
  const toast = useToast();
  const settings: FieldValues = useMembership().company;
  return useDraft(schema, settings as DefaultValues<Values>, async (_, changes) => {
    await perform('updateCompany', changes);
    toast('Settings saved');
    go.goBack();
  });
}
