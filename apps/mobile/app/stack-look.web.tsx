import { useIsFocused } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Box } from '@/components/plain';
import { colors } from '@/constants/tokens';

const TAKE_DOWN_MS = 30;

/** Screens change at once. One that closes is hidden first, and taken down after that is painted. */
export function stackOptions(): StackNavigationOptions {
  return {
    animation: 'fade',
    cardStyleInterpolator: () => ({}),
    transitionSpec: {
      open: { animation: 'timing', config: { duration: 0 } },
      close: { animation: 'timing', config: { duration: 0, delay: TAKE_DOWN_MS } },
    },
    detachPreviousScreen: false,
    cardOverlayEnabled: false,
    cardShadowEnabled: false,
    cardStyle: styles.card,
  };
}

/** Unlike a detached screen, a hidden one keeps its layout, so going back to it is quick. */
function HiddenUnlessFocused({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  return <Box style={[styles.screen, !focused && styles.hidden]}>{children}</Box>;
}

export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <HiddenUnlessFocused>{children}</HiddenUnlessFocused>;
}

const styles = StyleSheet.create({
  // Without `flex` a card grows with its content, and the whole page scrolls.
  card: { flex: 1, backgroundColor: colors.clear },
  screen: { flex: 1 },
  hidden: { contentVisibility: 'hidden' } as ViewStyle,
});
