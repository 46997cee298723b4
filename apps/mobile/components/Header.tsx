import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BAR_TEXT_SCALE, colors, size, space, titleGlow, washColors } from '@/constants/tokens';
import { openDrawer } from './drawer-state';
import { IconButton } from './IconButton';
import { Box } from './plain';
import { Text } from './Text';
import { useIsWide } from './use-is-wide';

const WASH_HEIGHT = 190;

export interface HeaderProps {
  title: string;
  /** The button at the left. The menu button gives way to the sidebar on wide screens. */
  leading?: 'back' | 'menu' | 'none';
  trailing?: ReactNode;
  /** The main header: a glowing title on the red wash instead of a hairline below. */
  wash?: boolean;
}

/** Lies behind the top of a screen. */
export function Wash(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient colors={washColors} style={[styles.wash, { height: WASH_HEIGHT + top }]} />
  );
}

export function Header({ title, leading = 'back', trailing, wash }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const wide = useIsWide();
  return (
    <Box style={[styles.header, { paddingTop: top + space.sm }, !wash && styles.ruled]}>
      <Box style={styles.side}>
        {leading === 'back' && (
          <IconButton icon="chevron-left" label={t('back')} onPress={() => navigation.goBack()} />
        )}
        {leading === 'menu' && !wide && (
          <IconButton icon="menu" label={t('menu')} bare={wash} onPress={openDrawer} />
        )}
      </Box>
      <Text
        role="heading"
        variant={wash ? 'washTitle' : 'barTitle'}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        center
        numberOfLines={2}
        style={[styles.title, wash && titleGlow]}
      >
        {title}
      </Text>
      <Box style={styles.side}>{trailing}</Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  wash: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.border },
  side: { minWidth: size.touch, minHeight: size.touch, justifyContent: 'center' },
  title: { flex: 1 },
});
