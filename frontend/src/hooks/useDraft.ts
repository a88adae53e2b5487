import { problemOf } from '@dormer/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type * as z from 'zod';
import { useToast } from './usePerform';

/** What the frame around a form needs to know. */
export interface DraftStatus {
  submit(): Promise<void>;
  isDirty: boolean;
  isSubmitting: boolean;
  hasFieldErrors: boolean;
  /** Why the last try failed, unless a field says so. */
  problem?: string;
}

export type Draft<Values extends FieldValues> = ReturnType<typeof useDraft<Values, unknown>>;

/**
 * A form checked by the server's own schema. Spread `field(name)` onto an input. Whatever `save`
 * throws is shown, under its field when the refusal names one, and what was typed stays. It may
 * resolve to false to leave the form unsaved. To edit a record, send only its `changes`, which
 * cannot undo what someone else changed meanwhile.
 */
export function useDraft<Values extends FieldValues, Valid>(
  schema: z.ZodType<Valid, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
  save: (values: Valid, changes: Partial<Valid>) => Promise<unknown>,
) {
  const form = useForm<Values, unknown, Valid>({ defaultValues, resolver: zodResolver(schema) });
  const { errors, isDirty, isSubmitted, isSubmitting } = form.formState;
  const values = useWatch({ control: form.control }) as Values;
  const [problem, setProblem] = useState<string>();
  const toast = useToast();
  const isSending = useRef(false);
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  function set<Name extends Path<Values>>(name: Name, value: PathValue<Values, Name>) {
    // It would not be sent, yet would count as saved.
    if (isSending.current) return;
    setProblem(undefined);
    form.setValue(name, value, { shouldDirty: true });
    if (isSubmitted) void form.trigger();
  }

  const field = <Name extends Path<Values>>(name: Name) => ({
    value: get(values, name) as PathValue<Values, Name>,
    // Until it is submitted, a field may hold what its schema will refuse, such as nothing.
    onChange: (value: PathValue<Values, Name> | null) =>
      set(name, value as PathValue<Values, Name>),
    error: (get(errors, name) as FieldError | undefined)?.message,
  });

  const markSaved = () => form.reset(form.getValues());

  function changesIn(valid: Valid) {
    const isChanged = ([name]: [string, unknown]) =>
      JSON.stringify(form.getValues()[name]) !==
      JSON.stringify(get(form.formState.defaultValues, name));
    return Object.fromEntries(Object.entries(valid as object).filter(isChanged)) as Partial<Valid>;
  }

  async function send(valid: Valid) {
    try {
      if ((await save(valid, changesIn(valid))) !== false) markSaved();
    } catch (error) {
      const { message, details } = problemOf(error);
      if (!isOpen.current) return toast(message);
      const ours = Object.entries(details?.fields ?? {}).filter(
        ([name]) => get(values, name) !== undefined,
      );
      for (const [name, text] of ours) form.setError(name as Path<Values>, { message: text });
      if (ours.length === 0) setProblem(message);
    }
  }

  async function submit() {
    if (isSending.current) return;
    isSending.current = true;
    setProblem(undefined);
    await form.handleSubmit(send)();
    isSending.current = false;
  }

  return {
    values,
    field,
    set,
    submit,
    markSaved,
    isDirty,
    isSubmitting,
    problem,
    hasFieldErrors: Object.keys(errors).length > 0,
  };
}
