import { PanResponder, type Animated, type GestureResponderHandlers } from 'react-native';
import { motion } from '@/constants/tokens';
import { glide, useAnimatedNumber } from './motion';

const CLOSING_DISTANCE = 60;

/** Follows a finger downwards, and glides back: the swipe may only raise a question. */
export function useSwipeDown(onSwipe: () => void): {
  offset: Animated.Value;
  handlers: GestureResponderHandlers;
} {
  const offset = useAnimatedNumber(0);
  const settle = (): void => glide(offset, 0, motion.close).start();
  const { panHandlers } = PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
    onPanResponderRelease: (_, { dy }) => {
      settle();
      if (dy > CLOSING_DISTANCE) onSwipe();
    },
    onPanResponderTerminate: settle,
  });
  return { offset, handlers: panHandlers };
}
