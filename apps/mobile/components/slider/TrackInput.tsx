import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useMeasuredWidth } from '../use-measured-width';
import { DRAG_SLOP, type TrackInputProps } from './track-input';

export function TrackInput({
  label,
  min,
  max,
  value,
  spokenValue,
  onPoint,
  onStep,
  style,
  children,
}: TrackInputProps): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const point = ({ x }: { x: number }): void => {
    if (width) onPoint(x, width);
  };
  const tap = Gesture.Tap().maxDistance(DRAG_SLOP).maxDuration(2000).runOnJS(true).onStart(point);
  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .failOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .runOnJS(true)
    .onStart(point)
    .onUpdate(point);
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={label}
        accessibilityValue={{ min, max, now: value ?? min, text: spokenValue }}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={onLayout}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
