import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones, type Tone } from '@/constants/tokens';
import { Text } from './Text';

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactElement {
  const { color, fill } = tones[tone];
  return (
    <Text
      variant="small"
      color={color}
      style={[styles.tag, { backgroundColor: fill, borderColor: fill }]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
