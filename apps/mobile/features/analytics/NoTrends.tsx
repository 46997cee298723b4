import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';

/** A period without check-ins. Only the current one can still get some. */
export function NoTrends({ current }: { current: boolean }): ReactElement {
  const { t } = useTranslation('analytics');
  const navigation = useNavigation();
  if (!current) return <EmptyState icon="calendar" title={t('emptyPast')} />;
  return (
    <EmptyState
      icon="trending-up"
      title={t('empty')}
      message={t('emptyMessage')}
      action={{ label: t('checkIn'), onPress: () => navigation.navigate('CheckIn') }}
    />
  );
}
