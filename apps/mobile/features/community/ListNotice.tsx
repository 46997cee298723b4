import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/components/describe-error';
import { Notice } from '@/components/Notice';
import type { List } from './use-list';

/** Says why what is showing may be out of date. */
export function ListNotice({ list }: { list: List<unknown> }): ReactElement | null {
  const { t } = useTranslation('community');
  if (!list.items?.length) return null;
  if (list.offline) return <Notice icon="wifi-off" tone="orange" message={t('offlineNotice')} />;
  return (
    list.error && <Notice icon="alert-triangle" tone="orange" message={describeError(list.error)} />
  );
}
