import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { useRecords } from '@/data/records';
import { usePaywall } from '@/features/pro/use-paywall';

export function AffirmationsLocked(): ReactElement {
  const { t } = useTranslation('affirmations');
  const openPaywall = usePaywall();
  const count = useRecords('affirmations').length;
  return (
    <EmptyState
      icon="lock"
      title={t('locked')}
      message={count > 0 ? t('kept', { count }) : t('emptyMessage')}
      action={{ label: t('seePro'), onPress: openPaywall }}
    />
  );
}
