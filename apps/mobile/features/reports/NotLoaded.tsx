import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/components/describe-error';
import { EmptyState, Loading } from '@/components/EmptyState';
import { isUnreachable } from '@/data/api-errors';
import { useOnline } from '@/data/queries';

interface NotLoadedProps {
  error: Error | null;
  onRetry: () => unknown;
}

/** Stands in for reports that this device has no copy of. */
export function NotLoaded({ error, onRetry }: NotLoadedProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const online = useOnline();
  if (online && !error) return <Loading />;
  const offline = !online || isUnreachable(error);
  return (
    <EmptyState
      icon={offline ? 'wifi-off' : 'alert-circle'}
      title={t(offline ? 'common:offline' : 'loadFailed')}
      message={offline ? t('offlineMessage') : describeError(error)}
      action={online ? { label: t('common:tryAgain'), onPress: onRetry } : undefined}
    />
  );
}
