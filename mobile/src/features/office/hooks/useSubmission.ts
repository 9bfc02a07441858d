import { useState } from 'react';
import type { Control, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { toFailure } from '../../../services/api';

export interface Submission<Values extends FieldValues, Parsed = Values> {
  control: Control<Values, unknown, Parsed>;
  busy: boolean;
  /** Why the last save failed, when no one field is to blame. */
  refusal: string | null;
  submit: () => void;
}

/** Saves a form once at a time, and puts the server's refusal beside the field that it names. */
export function useSubmission<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (parsed: Parsed) => Promise<void>,
): Submission<Values, Parsed> {
  const [refusal, setRefusal] = useState<string | null>(null);
  const busy = form.formState.isSubmitting;

  const send = form.handleSubmit(
    async parsed => {
      setRefusal(null);
      try {
        await save(parsed);
      } catch (error) {
        const { field, message } = toFailure(error);
        if (field && field in form.getValues()) {
          form.setError(field as FieldPath<Values>, { message }, { shouldFocus: true });
        } else {
          setRefusal(message);
        }
      }
    },
    () => setRefusal(null),
  );

  return { control: form.control, busy, refusal, submit: () => busy || send() };
}

/** The parsed fields that the person changed, so that a save cannot undo a colleague's edit of the rest. */
export function changedOnly<Parsed extends object>(parsed: Parsed, dirty: object): Partial<Parsed> {
  return Object.fromEntries(
    Object.entries(parsed).filter(([field]) => field in dirty),
  ) as Partial<Parsed>;
}
