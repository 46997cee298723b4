import type { ReactElement, ReactNode } from 'react';
import { Animated, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/tokens';
import { GestureRoot } from './GestureRoot';

interface BackdropProps {
  label: string;
  /** A tap outside, Escape, or Android's back button. */
  onDismiss: () => void;
  opacity?: Animated.Value;
  children: ReactNode;
}

/** Dims the app behind a sheet, a dialog or the drawer, and holds the focus inside. */
export function Backdrop({ label, onDismiss, opacity, children }: BackdropProps): ReactElement {
  const { left, right } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // Without this an iPhone turns upright whenever one opens.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <GestureRoot style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        {/* A browser focuses the first thing that it can, which must not be a field: that raises the keyboard. */}
        <View tabIndex={-1} style={styles.focusStart} />
        {children}
      </GestureRoot>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  focusStart: { outlineWidth: 0, outlineStyle: 'solid' },
  scrim: { backgroundColor: colors.scrim },
});
