import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius } from '@/constants/tokens';
import { Box } from './plain';

interface BarProps {
  /** From 0 to 1. */
  share: number;
  /** Where to draw a target, from 0 to 1. */
  mark?: number;
  color?: string;
}

/** A horizontal bar. It is a picture of a number, which belongs beside it as text. */
export function Bar({ share, mark, color = colors.accent }: BarProps): ReactElement {
  return (
    <Box style={styles.track}>
      <Box style={[styles.fill, { width: `${share * 100}%`, backgroundColor: color }]} />
      {mark !== undefined && <Box style={[styles.mark, { left: `${mark * 100}%` }]} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  fill: { position: 'absolute', height: '100%', borderRadius: radius.round },
  mark: {
    position: 'absolute',
    width: 2,
    height: 14,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
});
