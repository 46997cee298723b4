import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { colors, radius, space } from '@/constants/tokens';
import { Box } from './plain';
import { Text } from './Text';
import { useMeasuredWidth } from './use-measured-width';

/** A shortcut for thumbs, hidden from keyboards and screen readers: the row's editor has a Delete button too. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  const { width, onLayout } = useMeasuredWidth();
  function remove(): void {
    scroller.current?.scrollTo({ x: 0 });
    onDelete();
  }
  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
      style={styles.scroller}
      contentContainerStyle={width === undefined && styles.unmeasured}
    >
      <Box style={{ width }}>{children}</Box>
      {width !== undefined && (
        <Pressable aria-hidden tabIndex={-1} onPress={remove} style={styles.action}>
          <Text variant="control" maxFontSizeMultiplier={1.3}>
            {t('delete')}
          </Text>
        </Pressable>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  unmeasured: { width: '100%', flexDirection: 'column' },
  action: {
    flexGrow: 1,
    minWidth: 80,
    marginLeft: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.row,
    backgroundColor: colors.accent,
  },
});
