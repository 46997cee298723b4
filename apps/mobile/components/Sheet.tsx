import type { ReactElement, ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '@/constants/tokens';
import { useBrowserBack } from '@/device/leaving';
import { Backdrop } from './Backdrop';
import { FieldScroll } from './FieldScroll';
import { KeyboardSafe } from './KeyboardSafe';
import { usePresence } from './motion';
import { Overlays } from './Overlays';
import { Box } from './plain';
import { Text } from './Text';
import { useIsWide } from './use-is-wide';
import { useSwipeDown } from './use-swipe-down';

export interface SheetProps {
  open: boolean;
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet; on wide screens, a centred card. */
export function Sheet({ open, title, onClose, footer, children }: SheetProps): ReactElement | null {
  const { present, progress } = usePresence(open);
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const swipe = useSwipeDown(onClose);
  useBrowserBack(open ? onClose : undefined);
  if (!present) return null;
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [wide ? 24 : 320, 0],
  });
  return (
    <Backdrop label={title} onDismiss={() => open && onClose()} opacity={progress}>
      <KeyboardSafe
        style={[styles.place, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        <Animated.View
          style={[
            styles.sheet,
            wide ? styles.card : { paddingBottom: insets.bottom },
            !open && styles.closing,
            { opacity: progress, transform: [{ translateY }, { translateY: swipe.offset }] },
          ]}
        >
          <View {...(!wide && swipe.handlers)}>
            {!wide && <Box style={styles.handle} />}
            <Text role="heading" variant="title" center selectable={false} style={styles.title}>
              {title}
            </Text>
          </View>
          <FieldScroll contentContainerStyle={styles.content}>{children}</FieldScroll>
          {footer ? <Box style={styles.footer}>{footer}</Box> : null}
        </Animated.View>
      </KeyboardSafe>
      {open && <Overlays />}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  card: { width: size.sheet, marginBottom: space.xl, borderRadius: radius.sheet },
  closing: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginTop: 10,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
  },
  title: { paddingHorizontal: space.lg, paddingTop: 14, paddingBottom: space.xs },
  content: { gap: space.lg, padding: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
