import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, fonts, radius, size, space } from '@/constants/tokens';
import { haptics } from '@/device/haptics';
import { Bar } from '../Bar';
import { Box, PlainText } from '../plain';
import { Inline } from '../Stack';
import { Text } from '../Text';
import { TrackInput } from './TrackInput';

const THUMB = 20;
const INSET = 14;

interface SliderProps {
  label: string;
  min: number;
  max: number;
  /** Undefined until it is answered; the lowest value is an answer. */
  value: number | undefined;
  spokenValue?: string;
  /** Marked by an upright line. */
  target?: number;
  /** Marked by a ring. */
  previous?: number;
  color?: string;
  onChange: (value: number) => void;
}

/** Whole steps, set by one tap or a drag. A vertical swipe that starts on it scrolls the page. */
export function Slider({
  label,
  min,
  max,
  value,
  spokenValue = String(value),
  target,
  previous,
  color = colors.accent,
  onChange,
}: SliderProps): ReactElement {
  const shareOf = (step: number): number => (step - min) / (max - min);
  const at = (step: number): { left: `${number}%` } => ({ left: `${shareOf(step) * 100}%` });

  function set(wanted: number): void {
    const next = Math.min(max, Math.max(min, Math.round(wanted)));
    if (next === value) return;
    haptics.select();
    onChange(next);
  }

  return (
    <TrackInput
      {...{ label, min, max, value, spokenValue }}
      onPoint={(x, width) => set(min + ((x - INSET) / (width - 2 * INSET)) * (max - min))}
      onStep={(steps) => set(value === undefined ? (previous ?? min) : value + steps)}
      onJump={set}
      style={styles.surface}
    >
      <Box style={styles.track}>
        <Bar
          share={shareOf(value ?? min)}
          mark={target === undefined ? undefined : shareOf(target)}
          color={color}
        />
        {previous !== undefined && <Box style={[styles.ring, styles.previous, at(previous)]} />}
        {/* It is there before the first answer too, since adding it would lay the whole form out again. */}
        <Box
          style={[
            styles.thumb,
            { backgroundColor: color, opacity: value === undefined ? 0 : 1 },
            at(value ?? min),
          ]}
        />
      </Box>
      <Scale min={min} max={max} />
    </TrackInput>
  );
}

/** Says what the two marks on a track mean. */
export function SliderLegend({
  target,
  previous,
}: {
  target: string;
  previous?: string;
}): ReactElement {
  return (
    <Inline aria-hidden wrap>
      <Box style={styles.targetKey} />
      <Text variant="caption" color={colors.textSoft}>
        {target}
      </Text>
      {previous !== undefined && (
        <Inline style={styles.nextKey}>
          <Box style={styles.ring} />
          <Text variant="caption" color={colors.textSoft}>
            {previous}
          </Text>
        </Inline>
      )}
    </Inline>
  );
}

/** The numbers under the track, so that one tap can be aimed. */
function Scale({ min, max }: { min: number; max: number }): ReactElement {
  return (
    <Box aria-hidden style={styles.scale}>
      {Array.from({ length: max - min + 1 }, (_, index) => (
        <PlainText key={index} allowFontScaling={false} style={styles.step}>
          {min + index}
        </PlainText>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  surface: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: INSET,
    paddingTop: 5,
  },
  track: { height: THUMB, justifyContent: 'center' },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.text,
  },
  previous: { position: 'absolute', marginLeft: -6 },
  targetKey: { width: 2, height: 14, backgroundColor: colors.text },
  nextKey: { marginLeft: space.sm },
  ring: {
    width: 12,
    height: 12,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.textSoft,
  },
  scale: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -THUMB / 2,
    marginTop: 2,
  },
  step: {
    width: THUMB,
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 15,
    color: colors.textMuted,
    textAlign: 'center',
  },
});
