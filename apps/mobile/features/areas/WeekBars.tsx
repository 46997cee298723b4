import { TOP_SCORE } from '@habit/core';
import type { AreaDay } from '@habit/core/area-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/plain';
import { colors } from '@/constants/tokens';

interface WeekBarsProps {
  days: AreaDay[];
  /** Carries the line across days without a score. */
  target: number;
  height: number;
  barWidth: number | `${number}%`;
}

/** A bar for each day, crossed by a line at that day's target. Words for it belong beside it. */
export function WeekBars({ days, target, height, barWidth }: WeekBarsProps): ReactElement {
  const level = (score: number): number => Math.max(2, (score / TOP_SCORE) * height);
  return (
    <Box style={[styles.bars, { height }]}>
      {days.map(({ date, scored, reached }) => (
        <Box key={date} style={styles.day}>
          <Box
            style={{
              width: barWidth,
              height: level(scored?.score ?? 0),
              borderRadius: height / 12,
              backgroundColor: !scored ? colors.border : reached ? colors.green : colors.accent,
            }}
          />
          <Box style={[styles.target, { bottom: level(scored?.target ?? target) - 1 }]} />
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  target: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.textMuted },
});
