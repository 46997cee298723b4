import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { OverLimitList } from '@/features/sync/OverLimitList';
import { RefusedList } from '@/features/sync/RefusedList';
import { SyncSummary } from '@/features/sync/SyncSummary';
import { UnreadableList } from '@/features/sync/UnreadableList';

export function SyncScreen(): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Screen title={t('title')}>
      <SyncSummary />
      <RefusedList />
      <OverLimitList />
      <UnreadableList />
    </Screen>
  );
}
