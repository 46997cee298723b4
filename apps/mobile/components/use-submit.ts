import { useState } from 'react';
import {
  useFormState,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { describeError } from './describe-error';
import { refusalOf } from '@/data/api-errors';

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** What went wrong, unless it is shown beside a field. */
  failure: string | undefined;
  failures: number;
}

/** Sends a form once at a time, and puts the server's refusal beside the field that it names. */
export function useSubmit<Input extends FieldValues, Output extends FieldValues>(
  form: UseFormReturn<Input, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
): Submission {
  const { isSubmitting: busy } = useFormState({ control: form.control });
  const [failure, setFailure] = useState<string>();
  const [failures, setFailures] = useState(0);
  const countFailure = (): void => setFailures((count) => count + 1);

  function show(error: unknown, values: Output): void {
    const [name, message] = Object.entries(refusalOf(error)?.fields ?? {})[0] ?? [];
    if (name && name in values) form.setError(name as FieldPath<Input>, { message });
    else setFailure(describeError(error));
    countFailure();
  }

  function submit(): void {
    if (busy) return;
    setFailure(undefined);
    void form.handleSubmit(
      (values) => send(values).catch((error) => show(error, values)),
      countFailure,
    )();
  }
  return { submit, busy, failure, failures };
}
