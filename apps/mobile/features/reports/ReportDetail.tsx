import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Loading } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { toastError } from '@/components/Toast';
import { isUnreachable } from '@/data/api-errors';
import { useOnline } from '@/data/queries';
import { dateText } from '@/locales/format';
import { ModelConsent } from './ModelConsent';
import { NotLoaded } from './NotLoaded';
import { periodText } from './period-text';
import { useGenerateReport, useReport } from './queries';
import { ReportBody } from './ReportBody';

export function ReportDetail({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const online = useOnline();
  const { data: report, error, refetch } = useReport(id);
  const { mutate, isPending } = useGenerateReport();
  if (!report) return <NotLoaded error={error} onRetry={refetch} />;
  const { status, figures, final } = report;
  return (
    <>
      <Text role="heading" aria-level={2} variant="figure" center>
        {periodText(report)}
      </Text>
      {(!online || isUnreachable(error)) && (
        <Notice icon="wifi-off" tone="orange" message={t('common:offline')} />
      )}
      {status === 'pending' && <Notice icon="clock" tone="blue" message={t('pending')} />}
      {status === 'failed' && (
        <>
          <Notice icon="alert-circle" tone="orange" message={t('failed')} />
          <ModelConsent />
          <Button
            icon="refresh-cw"
            label={t('retry')}
            disabled={!online}
            busy={isPending}
            onPress={() => mutate(report, { onError: toastError })}
          />
        </>
      )}
      {figures && (!final || status !== 'ready') && (
        <Notice icon="info" message={t('partial', { date: dateText(figures.until, 'day') })} />
      )}
      {figures && <ReportBody report={report} figures={figures} />}
      {!figures && status === 'pending' && <Loading />}
    </>
  );
}
