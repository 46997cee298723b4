import { wordProblems } from '@habit/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import {
  useController,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { TextField, type TextFieldProps } from './TextField';

/** A zod error map in the user's language. */
export const translateProblems = wordProblems(({ key, values }) =>
  t(key as string, { ns: 'problems', replace: values, defaultValue: key }),
);

/** A form that checks its input by one of `lib/core`'s schemas. Use `useWatch`: React Compiler skips `watch()`. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: translateProblems }),
    defaultValues,
  });
}

interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

export function FormField<Input extends FieldValues, Output>({
  control,
  name,
  ...input
}: FormFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...input}
    />
  );
}
