import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/components/describe-error';
import { EmptyState, Loading } from '@/components/EmptyState';
import { useOnline } from '@/data/queries';
import type { List } from './use-list';

/** Stands in for a list that has nothing to show yet. */
export function Unloaded({ list }: { list: List<unknown> }): ReactElement {
  const { t } = useTranslation(['community', 'common']);
  // Without a network there is nothing to try, and the list loads by itself when it returns.
  const action = useOnline() ? { label: t('common:tryAgain'), onPress: list.refresh } : undefined;
  if (list.offline)
    return (
      <EmptyState
        icon="wifi-off"
        title={t('common:offline')}
        message={t('offlineMessage')}
        action={action}
      />
    );
  return list.error ? (
    <EmptyState
      icon="alert-triangle"
      title={t('failed')}
      message={describeError(list.error)}
      action={action}
    />
  ) : (
    <Loading />
  );
}
