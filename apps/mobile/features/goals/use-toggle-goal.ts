import { withStatus, type Goal } from '@habit/core';
import { useTranslation } from 'react-i18next';
import { toast, toastError } from '@/components/Toast';
import { useRecordStore } from '@/data/records';

/** Returns the way to complete an active goal or reopen a completed one, with an offer to undo that. */
export function useToggleGoal(): (goal: Goal) => Promise<void> {
  const { t } = useTranslation(['goals', 'common']);
  const store = useRecordStore();
  return async ({ id, status, completedAt }) => {
    const write = (fields: Partial<Goal>): Promise<void> =>
      store.write({ kind: 'goals', id, fields });
    const next = status === 'active' ? 'completed' : 'active';
    await write(withStatus(next, store.clock().now));
    toast(t(`movedTo.${next}`), {
      label: t('common:undo'),
      onPress: () => write({ status, completedAt }).catch(toastError),
    });
  };
}
