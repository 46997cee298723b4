import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/Screen';
import { ProOnly } from '@/features/reports/ProOnly';
import { ReportDetail } from '@/features/reports/ReportDetail';
import type { ScreenProps } from '../routes';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <Screen title={t('title')}>
      <ProOnly>
        <ReportDetail id={route.params.id} />
      </ProOnly>
    </Screen>
  );
}
