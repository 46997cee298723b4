import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, motion, radius, size, space } from '@/constants/tokens';
import { haptics } from '@/device/haptics';
import { Icon } from './Icon';
import { glide, isMotionReduced, spring, useAnimatedNumber } from './motion';

const HELD_MS = 250;
const DOUBLE_TAP_MS = 350;
const SIDE = 84;
const FOOTER_HEIGHT = size.button + 2 * space.md;

const useShown = create<boolean>(() => false);

const useJustSaved = create<boolean>(() => false);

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

export function SavedTick(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const justSaved = useJustSaved();
  // The tick grows from nothing, so what was saved is drawn first.
  const shown = useDeferredValue(useShown());
  return (
    <>
      {/* Where Save was, a double tap's second half would land on a tab or tick a task. */}
      {justSaved && (
        <View collapsable={false} style={[styles.shield, { height: bottom + FOOTER_HEIGHT }]} />
      )}
      {shown && <Tick />}
    </>
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', left: 0, right: 0, bottom: 0 },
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
