import { formatDate, type LocalDate } from '@habit/core';
import type { DayScore } from '@habit/core/analytics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path, Text } from 'react-native-svg';
import { colors, fonts } from '@/constants/tokens';
import { dateText } from '@/locales/format';
import {
  CHART_HEIGHT,
  dotsPath,
  LABEL_SIZE,
  linePath,
  PLOT,
  pointsOf,
  ticksOf,
  yOf,
  type Frame,
} from './line-layout';

const GRID = [0, 25, 50, 75, 100];
/** The trend bridges a few missed days, but not a longer break. */
const TREND_REACH_DAYS = 7;

interface ScoreLineProps {
  frame: Frame;
  checkIns: DayScore[];
  /** Drawn over the days, where they are too many to read one by one. */
  trend?: DayScore[];
}

export function ScoreLine({ frame, checkIns, trend }: ScoreLineProps): ReactElement {
  const { t } = useTranslation('analytics');
  const { range, width } = frame;
  const points = pointsOf(checkIns, frame);
  const ticks = ticksOf(frame);
  const valued =
    range === 'week' ? points.filter(({ date }) => ticks.some((tick) => tick.date === date)) : [];
  const labelOf = (date: LocalDate): string =>
    range === 'year'
      ? formatDate(date, t('dates.month'))
      : dateText(date, range === 'week' ? 'weekday' : 'short');
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Path
        d={GRID.map((score) => `M${PLOT.left} ${yOf(score)}H${width}`).join('')}
        stroke={colors.groove}
      />
      <G fill="none" stroke={colors.accent} strokeLinecap="round" strokeLinejoin="round">
        <Path
          testID="score-line"
          d={linePath(points)}
          strokeWidth={trend ? 1.2 : 2.5}
          strokeOpacity={trend ? 0.8 : 1}
        />
        {trend ? (
          <Path
            d={linePath(pointsOf(trend, frame), TREND_REACH_DAYS)}
            stroke={colors.text}
            strokeWidth={2.5}
          />
        ) : (
          <Path d={dotsPath(points)} strokeWidth={range === 'week' ? 9 : 5.5} />
        )}
      </G>
      <G fontFamily={fonts.semibold} fontSize={LABEL_SIZE} textAnchor="middle">
        {GRID.map((score) => (
          <Text
            key={score}
            x={PLOT.left - 6}
            y={yOf(score) + 4}
            textAnchor="end"
            fill={colors.textMuted}
          >
            {String(score)}
          </Text>
        ))}
        {ticks.map(({ date, x }) => (
          <Text key={date} x={x} y={CHART_HEIGHT - 4} fill={colors.textSoft}>
            {labelOf(date)}
          </Text>
        ))}
        {valued.map(({ date, x, y, overallScore }) => (
          <Text key={date} x={x} y={y - 11} fill={colors.text}>
            {String(Math.round(overallScore))}
          </Text>
        ))}
      </G>
    </Svg>
  );
}
