import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '@/constants/tokens';
import { Box } from './plain';

const STROKE = 11;

/** A ring that is filled as far as a score from 0 to 100, around whatever says the same in words. */
export function ScoreRing({
  score,
  side,
  children,
}: {
  score: number | undefined;
  side: number;
  children: ReactNode;
}): ReactElement {
  const circle = {
    cx: side / 2,
    cy: side / 2,
    r: (side - STROKE) / 2,
    strokeWidth: STROKE,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <Box style={[styles.ring, { width: side, height: side }]}>
      <Box aria-hidden style={styles.drawing}>
        <Svg width={side} height={side}>
          <Circle {...circle} stroke={colors.groove} />
          {score ? (
            <Circle
              {...circle}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(length * score) / 100, length]}
            />
          ) : null}
        </Svg>
      </Box>
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2 * STROKE,
    borderRadius: '50%',
    backgroundColor: colors.page,
    boxShadow: `0 0 0 6px ${colors.page}, 0 8px 36px ${colors.accentGlow}`,
  },
  drawing: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
