import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ProOnly } from '@/features/reports/ProOnly';
import { ReportList } from '@/features/reports/ReportList';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('screens.Reports')}>
      <ProOnly>
        <ReportList />
      </ProOnly>
    </Screen>
  );
}
