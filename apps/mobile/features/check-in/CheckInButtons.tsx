import type { LocalDate } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/Dialog';
import { FooterButtons } from '@/components/FooterButtons';
import { toastError } from '@/components/Toast';
import { useRecordStore } from '@/data/records';
import { useHasDraft } from './use-draft';

interface CheckInButtonsProps {
  date: LocalDate;
  failures: number;
  onSave: () => void;
  onCancelled: () => void;
}

/** Save, beside Cancel or, once something is answered, Discard, which asks first. */
export function CheckInButtons({
  date,
  failures,
  onSave,
  onCancelled,
}: CheckInButtonsProps): ReactElement {
  const { t } = useTranslation(['checkIn', 'common']);
  const store = useRecordStore();
  const hasDraft = useHasDraft(date);

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      action: t('common:discard'),
      cancel: t('common:keepEditing'),
    });
    if (agreed) store.drafts.put(date, undefined).then(onCancelled, toastError);
  }

  return (
    <FooterButtons
      onCancel={hasDraft ? discard : onCancelled}
      cancelLabel={hasDraft ? t('common:discard') : undefined}
      onSave={onSave}
      failures={failures}
    />
  );
}
