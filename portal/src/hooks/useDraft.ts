import { problemOf } from '@dormer/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, type SyntheticEvent } from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type * as z from 'zod';
import { toast } from '../components/Toasts';

/** A form checked by the server's own schema. Spread `field(name)` onto a `Field`. */
export function useDraft<Values extends FieldValues, Valid>(
  schema: z.ZodType<Valid, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  save: (values: Valid) => Promise<unknown>,
) {
  const form = useForm<Values, unknown, Valid>({ defaultValues, resolver: zodResolver(schema) });
  const { errors, isSubmitting } = form.formState;
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  function showRefusal(error: unknown) {
    const { message, details } = problemOf(error);
    if (!isOpen.current) return toast(message);
    const [name, text] = Object.entries(details?.fields ?? {}).find(
      ([field]) => field in form.getValues(),
    ) ?? ['root', message];
    form.setError(name as Path<Values>, { message: text }, { shouldFocus: true });
  }

  return {
    form,
    isSubmitting,
    problem: errors.root?.message,
    submit: (event?: SyntheticEvent) =>
      form.handleSubmit((values) => save(values).catch(showRefusal))(event),
    field: (name: Path<Values>) => ({
      ...form.register(name),
      error: (get(errors, name) as FieldError | undefined)?.message,
    }),
  };
}
