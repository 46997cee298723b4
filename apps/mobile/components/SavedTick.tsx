import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { colors, motion, radius } from '@/constants/tokens';
import { haptics } from '@/device/haptics';
import { Icon } from './Icon';
import { glide, isMotionReduced, spring, useAnimatedNumber } from './motion';

const HELD_MS = 250;
const DOUBLE_TAP_MS = 350;
const SIDE = 84;

const useShown = create<boolean>(() => false);

/** The tab bar takes the place of Save, where the second tap of a double tap would land. */
export const useJustSaved = create<boolean>(() => false);

/** Plays a tick over whatever is on screen. Nothing waits for it, and taps go through it. */
export function showSavedTick(): void {
  useJustSaved.setState(true);
  setTimeout(() => useJustSaved.setState(false), DOUBLE_TAP_MS);
  haptics.success();
  useShown.setState(!isMotionReduced());
}

function Tick(): ReactElement {
  const scale = useAnimatedNumber(0);
  useEffect(() => {
    const animation = Animated.sequence([
      spring(scale, 1),
      Animated.delay(HELD_MS),
      glide(scale, 0, motion.close),
    ]);
    animation.start(() => useShown.setState(false));
    return () => animation.stop();
  }, [scale]);
  return (
    <Animated.View style={[styles.circle, { transform: [{ scale }] }]}>
      <Icon name="check" size={44} />
    </Animated.View>
  );
}

export function SavedTick(): ReactElement | null {
  // The tick grows from nothing, so what was saved is drawn first.
  return useDeferredValue(useShown()) ? <Tick /> : null;
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    top: '55%',
    alignSelf: 'center',
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
    boxShadow: `0 0 40px ${colors.accentGlow}`,
    pointerEvents: 'none',
  },
});
