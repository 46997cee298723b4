import type { StandingKind } from '@habit/core';
import { useTranslation } from 'react-i18next';
import { useRecordStore } from '@/data/records';
import { confirm } from './Dialog';
import { toastError } from './Toast';

/** Returns the way to delete a record after asking. It resolves with whether the record is gone. */
export function useDeleteRecord(
  kind: StandingKind,
  message?: string,
): (id: string, name: string) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useRecordStore();
  return async (id, name) => {
    if (!(await confirm({ title: t('deleteTitle', { name }), message, action: t('delete') })))
      return false;
    return store.write({ kind, id, stamp: ['deletedAt'] }).then(
      () => true,
      (error: unknown) => (toastError(error), false),
    );
  };
}
