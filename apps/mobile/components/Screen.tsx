import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '@/constants/tokens';
import { AddButton, type AddAction } from './AddButton';
import { FieldScroll } from './FieldScroll';
import { Header, Wash, type HeaderProps } from './Header';
import { KeyboardSafe } from './KeyboardSafe';
import { Box } from './plain';
import { useIsWide } from './use-is-wide';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** Stays in place under the header, such as a search field or segments. */
  pinned?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  add?: AddAction;
  /** The children scroll by themselves, with `listContent` as their content's style. */
  ownScroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** The frame of every screen: header, safe areas, keyboard, and a column of readable width. */
export function Screen({
  children,
  pinned,
  footer,
  add,
  ownScroll,
  scrollRef,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined && !wide;
  return (
    <Box style={[styles.screen, { paddingBottom: aboveTabBar ? 0 : insets.bottom }]}>
      <KeyboardSafe style={styles.fill}>
        {header.wash && <Wash />}
        <Header {...header} />
        {pinned ? <Box style={[styles.column, styles.pinned]}>{pinned}</Box> : null}
        <Box style={styles.fill}>
          {ownScroll ? (
            children
          ) : (
            <FieldScroll
              ref={scrollRef}
              // A screen with nothing to focus must still scroll by keyboard.
              tabIndex={Platform.OS === 'web' ? 0 : undefined}
              contentContainerStyle={[styles.column, styles.content, add && styles.clearOfAdd]}
            >
              {children}
            </FieldScroll>
          )}
          {add && (
            <Box style={[styles.column, styles.add]}>
              <AddButton {...add} />
            </Box>
          )}
        </Box>
        {footer ? (
          <Box style={styles.footer}>
            <Box style={[styles.column, styles.footerContent]}>{footer}</Box>
          </Box>
        ) : null}
      </KeyboardSafe>
    </Box>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  pinned: { paddingTop: space.md, paddingBottom: space.xs, gap: space.sm },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.md, paddingBottom: space.xl },
  list: { flexGrow: 1, gap: space.sm, paddingTop: space.md },
  clearOfAdd: { paddingBottom: size.button + 2 * space.xl },
  add: {
    position: 'absolute',
    bottom: space.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  footer: { borderTopWidth: 1, borderTopColor: colors.border },
  footerContent: { paddingVertical: space.md, gap: space.sm },
});

export const listContent = [styles.column, styles.list, styles.clearOfAdd];
