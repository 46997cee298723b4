import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { toastError } from './Toast';

/** For an editor's Archive or Pause: what was changed in the form is saved with it, not lost. */
export function useSheetAction<Input extends FieldValues, Output extends FieldValues>(
  form: UseFormReturn<Input, unknown, Output>,
  act: (changed: Output | undefined) => Promise<void>,
  onClose: () => void,
): () => void {
  const { isDirty } = useFormState({ control: form.control });
  const run = (changed?: Output): Promise<void> => act(changed).then(onClose, toastError);
  return isDirty ? form.handleSubmit((values) => run(values)) : () => run();
}
