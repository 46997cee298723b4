import { MIN_REPORT_CHECK_INS, type Report } from '@habit/core/report';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { colors } from '@/constants/tokens';
import { isUnreachable } from '@/data/api-errors';
import { useOnline } from '@/data/queries';
import { scoreText } from '@/locales/format';
import { Generate } from './Generate';
import { ModelConsent } from './ModelConsent';
import { NotLoaded } from './NotLoaded';
import { periodText } from './period-text';
import { useReports } from './queries';

function ReportRow({ report, onPress }: { report: Report; onPress: () => void }): ReactElement {
  const { t } = useTranslation('reports');
  const { status, final, figures } = report;
  return (
    <Row
      title={periodText(report)}
      trailing={figures && <Text variant="figure">{scoreText(figures.average)}</Text>}
      onPress={onPress}
    >
      <Inline wrap>
        <Text variant="caption" color={colors.textSoft}>
          {t(`kind.${report.period}`)}
        </Text>
        {status === 'ready' ? (
          !final && <Tag label={t('status.partial')} />
        ) : (
          <Tag label={t(`status.${status}`)} tone={status === 'failed' ? 'orange' : 'blue'} />
        )}
      </Inline>
    </Row>
  );
}

export function ReportList(): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const navigation = useNavigation();
  const online = useOnline();
  const { data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } = useReports();
  if (!data) return <NotLoaded error={error} onRetry={refetch} />;
  const offline = !online || isUnreachable(error);
  const open = ({ id }: Report): void => navigation.navigate('Report', { id });
  return (
    <>
      {(offline || error) && (
        <Notice
          icon={offline ? 'wifi-off' : 'alert-circle'}
          tone="orange"
          message={t(offline ? 'common:offline' : 'loadFailed')}
          action={online ? { label: t('common:tryAgain'), onPress: refetch } : undefined}
        />
      )}
      <Generate reports={data} offline={offline} onOpen={open} />
      <ModelConsent />
      {data.length === 0 ? (
        <EmptyState
          icon="file-text"
          title={t('empty')}
          message={t('emptyMessage', { min: MIN_REPORT_CHECK_INS })}
        />
      ) : (
        <Section title={t('yours')}>
          {data.map((report) => (
            <ReportRow key={report.id} report={report} onPress={() => open(report)} />
          ))}
          {hasNextPage && (
            <Button
              variant="secondary"
              label={t('more')}
              disabled={offline}
              busy={isFetchingNextPage}
              onPress={fetchNextPage}
            />
          )}
        </Section>
      )}
    </>
  );
}
