import { extremes, movingAverages, within, type DayScore } from '@habit/core/analytics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Box } from '@/components/plain';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useMeasuredWidth } from '@/components/use-measured-width';
import { colors, radius } from '@/constants/tokens';
import { dateText, scoreText } from '@/locales/format';
import { CHART_HEIGHT, fromFirstCheckIn } from './line-layout';
import { ScoreLine } from './ScoreLine';
import type { ScoresProps } from './scores-props';

const TREND_DAYS = 30;

function Key({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <Inline style={styles.key}>
      <Box style={[styles.stroke, { backgroundColor: color }]} />
      <Text variant="caption" color={colors.textSoft} style={styles.key}>
        {label}
      </Text>
    </Inline>
  );
}

export function ScoreCard({ history, range, span }: ScoresProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { width, onLayout } = useMeasuredWidth();
  const shown = within(history, span);
  const trend = range === 'year' ? movingAverages(history, span, TREND_DAYS) : undefined;
  const say = ({ date, overallScore }: DayScore): string =>
    t('score.day', { date: dateText(date, 'day'), score: scoreText(overallScore) });
  const { highest, lowest } = extremes(shown);
  const spoken = trend
    ? t('score.summary', { highest: say(highest), lowest: say(lowest), latest: say(shown.at(-1)!) })
    : t('score.days', { days: shown.map(say).join('; ') });
  return (
    <Card title={t('score.title')}>
      <View accessible role="img" aria-label={spoken} onLayout={onLayout} style={styles.chart}>
        {width !== undefined && (
          <ScoreLine
            frame={fromFirstCheckIn({ range, span, width }, history[0]!.date)}
            checkIns={shown}
            trend={trend}
          />
        )}
      </View>
      {trend && (
        <Inline wrap gap="lg" style={styles.legend}>
          <Key label={t('score.daily')} color={colors.accent} />
          <Key label={t('score.trend', { days: TREND_DAYS })} color={colors.text} />
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  legend: { justifyContent: 'center', rowGap: 0 },
  key: { flexShrink: 1 },
  stroke: { width: 14, height: 3, borderRadius: radius.round },
});
