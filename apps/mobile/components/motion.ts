import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { motion } from '@/constants/tokens';
import { haptics } from '@/device/haptics';

let reduced = false;

export function followReducedMotion(): void {
  void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => (reduced = enabled));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (enabled) => (reduced = enabled));
}

export function isMotionReduced(): boolean {
  return reduced;
}

export function useAnimatedNumber(initial: number): Animated.Value {
  return useState(() => new Animated.Value(initial))[0];
}

export function glide(
  value: Animated.Value,
  toValue: number,
  duration: number,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration: reduced ? 0 : duration,
    useNativeDriver: motion.useNativeDriver,
  });
}

export function spring(value: Animated.Value, toValue: number): Animated.CompositeAnimation {
  return reduced
    ? glide(value, toValue, 0)
    : Animated.spring(value, {
        toValue,
        speed: 24,
        bounciness: 12,
        useNativeDriver: motion.useNativeDriver,
      });
}

/** `progress` runs from 0 to 1 as something opens, and `present` stays true until it has closed. */
export function usePresence(open: boolean): { present: boolean; progress: Animated.Value } {
  const progress = useAnimatedNumber(0);
  const [present, setPresent] = useState(open);
  if (open && !present) setPresent(true);
  useEffect(() => {
    const animation = glide(progress, open ? 1 : 0, open ? motion.open : motion.close);
    animation.start(({ finished }) => finished && setPresent(open));
    return () => animation.stop();
  }, [open, progress]);
  return { present, progress };
}

/** Shakes and buzzes each time the count of failed tries goes up. Returns the offset for `translateX`. */
export function useShake(failures: number): Animated.Value {
  const offset = useAnimatedNumber(0);
  useEffect(() => {
    if (failures === 0) return;
    haptics.error();
    Animated.sequence([8, -8, 5, 0].map((to) => glide(offset, to, 50))).start();
  }, [failures, offset]);
  return offset;
}
