import { scoresUntil, within } from '@habit/core/analytics';
import {
  isSamePeriod,
  lastDayOf,
  MIN_REPORT_CHECK_INS,
  PERIODS,
  recentPeriods,
  type Report,
} from '@habit/core/report';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { describeError } from '@/components/describe-error';
import { Notice } from '@/components/Notice';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors } from '@/constants/tokens';
import { refusalOf } from '@/data/api-errors';
import { useScores } from '@/data/records';
import { useToday } from '@/data/today';
import { useGenerateReport } from './queries';

interface GenerateProps {
  reports: Report[];
  offline: boolean;
  onOpen: (report: Report) => void;
}

export function Generate({ reports, offline, onOpen }: GenerateProps): ReactElement {
  const { t } = useTranslation('reports');
  const today = useToday();
  const { mutate, reset, isPending, error } = useGenerateReport();
  const [chosen, setChosen] = useState(0);
  const choices = PERIODS.flatMap((period) => {
    const [current, previous] = recentPeriods(period, today);
    return [
      { ...current, label: t(`recent.${period}.current`) },
      { ...previous, label: t(`recent.${period}.previous`) },
    ];
  });
  const period = choices[chosen]!;
  const made = reports.find((report) => isSamePeriod(report, period) && report.status !== 'failed');
  const tooFew = refusalOf(error)?.code === 'not_enough_data';
  const span = { from: period.periodStart, to: lastDayOf(period) };
  const soFar = within(scoresUntil(useScores(), today), span).length;
  function choose(index: number): void {
    reset();
    setChosen(index);
  }
  return (
    <Card>
      <Inline wrap role="radiogroup" aria-label={t('periodLabel')}>
        {choices.map(({ label }, index) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={index === chosen}
            onPress={() => choose(index)}
            style={styles.choice}
          />
        ))}
      </Inline>
      {made ? (
        <Button variant="secondary" label={t('open')} onPress={() => onOpen(made)} />
      ) : (
        <Button
          icon="zap"
          label={t('generate')}
          disabled={offline}
          busy={isPending}
          onPress={() => mutate(period, { onSuccess: onOpen })}
        />
      )}
      {error && (
        <Notice
          icon="info"
          tone="orange"
          message={tooFew ? t('notEnough') : describeError(error)}
        />
      )}
      <Text variant="caption" color={colors.textSoft} center>
        {tooFew ? t('needs', { min: MIN_REPORT_CHECK_INS, soFar }) : t('once')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ choice: { flexGrow: 1, flexBasis: '40%' } });
