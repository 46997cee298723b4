import type { ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { haptics } from '@/device/haptics';
import { useAskBeforeUnload } from '@/device/leaving';
import { confirmDiscard } from './confirm-discard';
import { FieldError } from './FieldError';
import { FooterButtons } from './FooterButtons';
import { Sheet, type SheetProps } from './Sheet';
import { useSubmit } from './use-submit';

interface FormSheetProps<Input extends FieldValues, Output extends FieldValues> extends Omit<
  SheetProps,
  'footer'
> {
  form: UseFormReturn<Input, unknown, Output>;
  /** The sheet closes when this resolves. If it throws, the sheet stays and says why. */
  onSave: (values: Output) => Promise<unknown>;
  saveLabel?: string;
  /** Nothing can be saved, as when a record is read-only. */
  disabled?: boolean;
}

/** A sheet with Cancel and Save that never loses what was typed without asking. */
export function FormSheet<Input extends FieldValues, Output extends FieldValues>({
  form,
  onSave,
  saveLabel,
  disabled,
  onClose,
  ...sheet
}: FormSheetProps<Input, Output>): ReactElement {
  const { isDirty } = useFormState({ control: form.control });
  useAskBeforeUnload(sheet.open && isDirty);
  const { submit, busy, failure, failures } = useSubmit(form, async (values) => {
    await onSave(values);
    haptics.success();
    onClose();
  });

  async function cancel(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <FieldError message={failure} />
      <FooterButtons
        onCancel={cancel}
        onSave={submit}
        saveLabel={saveLabel}
        busy={busy}
        disabled={disabled}
        failures={failures}
      />
    </>
  );
  return <Sheet onClose={cancel} footer={footer} {...sheet} />;
}
