import { formatDate, monthOf } from '@habit/core';
import {
  DRIFT_POINTS,
  MIN_MONTH_SAMPLES,
  monthlyAverages,
  type MonthAverage,
} from '@habit/core/analytics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Box } from '@/components/plain';
import { Inline } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { colors, scalable, space } from '@/constants/tokens';
import { useIsPro } from '@/data/member';
import { usePaywall } from '@/features/pro/use-paywall';
import { changeText, scoreText } from '@/locales/format';
import { Footnote } from './Footnote';
import type { ScoresProps } from './scores-props';

/** A short range still shows a few months, so that there is something to compare. */
const MIN_ROWS = 3;
const FIGURES = ['average', 'change'] as const;

function MonthRow({ month, average, samples, change, drifted }: MonthAverage): ReactElement {
  const { t } = useTranslation('analytics');
  const changeColor = drifted ? colors.orange : (change ?? 0) > 0 ? colors.green : colors.textSoft;
  return (
    <Box role="row" style={[styles.row, styles.ruled]}>
      <Box role="rowheader" style={styles.month}>
        <Inline wrap style={styles.name}>
          <Text variant="row">{formatDate(`${month}-01`, t('dates.monthRow'))}</Text>
          {drifted && <Tag tone="orange" label={t('months.drifted')} />}
        </Inline>
        <Text variant="caption" color={colors.textSoft}>
          {t('checkIns', { count: samples })}
        </Text>
      </Box>
      <Text role="cell" variant="row" style={styles.figure}>
        {scoreText(average)}
      </Text>
      <Text role="cell" variant="row" color={changeColor} style={styles.figure}>
        {change === null ? scoreText(null) : changeText(change)}
      </Text>
    </Box>
  );
}

function MonthTable({ history, span }: ScoresProps): ReactElement {
  const { t } = useTranslation('analytics');
  const months = monthlyAverages(history)
    .filter(({ month }) => month <= monthOf(span.to))
    .reverse()
    .filter(({ month }, index) => index < MIN_ROWS || month >= monthOf(span.from));
  return (
    <>
      <Box role="table" aria-label={t('months.title')}>
        <Box role="row" style={[styles.row, styles.head]}>
          <Text role="columnheader" variant="small" color={colors.textSoft} style={styles.month}>
            {t('months.month')}
          </Text>
          {FIGURES.map((name) => (
            <Text
              key={name}
              role="columnheader"
              variant="small"
              color={colors.textSoft}
              style={styles.figure}
            >
              {t(`months.${name}`)}
            </Text>
          ))}
        </Box>
        {months.map((month) => (
          <MonthRow key={month.month} {...month} />
        ))}
      </Box>
      <Footnote>{t('months.note', { points: DRIFT_POINTS, samples: MIN_MONTH_SAMPLES })}</Footnote>
    </>
  );
}

export function MonthsCard(props: ScoresProps): ReactElement {
  const { t } = useTranslation('analytics');
  const pro = useIsPro();
  const openPaywall = usePaywall();
  return (
    <Card title={t('months.title')}>
      {pro ? (
        <MonthTable {...props} />
      ) : (
        <Notice
          icon="lock"
          tone="accent"
          message={t('months.locked')}
          action={{ label: t('months.seePro'), onPress: openPaywall }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // With large text the month takes a line of its own, and the figures share the next.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.sm,
  },
  head: { paddingTop: 0 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  month: { flexGrow: 1, flexBasis: 0, minWidth: scalable(110) },
  name: { rowGap: 0 },
  figure: { minWidth: scalable(62), textAlign: 'right', fontVariant: ['tabular-nums'] },
});
