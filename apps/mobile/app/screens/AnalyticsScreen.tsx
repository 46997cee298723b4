import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { Trends } from '@/features/analytics/Trends';

export function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen wash leading="menu" title={t('screens.Analytics')}>
      <Trends />
    </Screen>
  );
}
