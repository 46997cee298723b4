import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from '@/components/Backdrop';
import { closeDrawer, useDrawerOpen } from '@/components/drawer-state';
import { Icon, type IconName } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { usePresence } from '@/components/motion';
import { Box } from '@/components/plain';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsWide } from '@/components/use-is-wide';
import { Wordmark } from '@/components/Wordmark';
import { colors, radius, size, space } from '@/constants/tokens';
import { useBrowserBack } from '@/device/leaving';
import { SyncStatusLine } from '@/features/sync/SyncStatusLine';
import { DRAWER_ICONS, TAB_ICONS } from './menu';
import { backToTabs, navigationRef, useRouteName } from './routes';

type Destination = keyof typeof TAB_ICONS | keyof typeof DRAWER_ICONS;

function isTab(name: Destination): name is keyof typeof TAB_ICONS {
  return name in TAB_ICONS;
}

function goTo(name: Destination): void {
  closeDrawer();
  // Only the tabs stay behind a menu entry, however many entries were opened before it.
  backToTabs(isTab(name) ? name : undefined);
  if (!isTab(name)) navigationRef.navigate(name);
}

function Entry({ name, icon }: { name: Destination; icon: IconName }): ReactElement {
  const { t } = useTranslation();
  const current = useRouteName((showing) => showing === name);
  return (
    <Touchable
      aria-current={current ? 'page' : undefined}
      onPress={() => goTo(name)}
      style={[styles.entry, current && styles.current]}
      pressedStyle={styles.current}
    >
      <IconSquare name={icon} />
      <Text variant="row" style={styles.label}>
        {t(`screens.${name}`)}
      </Text>
      <Icon name="chevron-right" size={16} color={colors.textMuted} />
    </Touchable>
  );
}

function Menu({ withTabs }: { withTabs: boolean }): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const entries = Object.entries({ ...(withTabs && TAB_ICONS), ...DRAWER_ICONS }) as [
    Destination,
    IconName,
  ][];
  return (
    <ScrollView
      role="navigation"
      aria-label={t('menu')}
      style={styles.menu}
      contentContainerStyle={[
        styles.entries,
        { paddingTop: top + space.xl, paddingBottom: bottom + space.lg },
      ]}
    >
      <Box style={styles.brand}>
        <Wordmark />
      </Box>
      {entries.map(([name, icon]) => (
        <Entry key={name} name={name} icon={icon} />
      ))}
      <Box style={styles.foot}>
        <SyncStatusLine />
      </Box>
    </ScrollView>
  );
}

/** Slides in over a phone's screen, and is a fixed sidebar on wide ones. */
export function Drawer(): ReactElement | null {
  const { t } = useTranslation();
  const wide = useIsWide();
  const open = useDrawerOpen();
  const { present, progress } = usePresence(open);
  useBrowserBack(open && !wide ? closeDrawer : undefined);
  if (wide)
    return (
      <Box style={styles.panel}>
        <Menu withTabs />
      </Box>
    );
  if (!present) return null;
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [-size.sidebar, 0] });
  return (
    <Backdrop label={t('menu')} onDismiss={closeDrawer} opacity={progress}>
      <Animated.View
        onAccessibilityEscape={closeDrawer}
        style={[styles.panel, { transform: [{ translateX }] }]}
      >
        <Menu withTabs={false} />
      </Animated.View>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  panel: { width: size.sidebar, height: '100%' },
  menu: { backgroundColor: colors.card, borderRightWidth: 1, borderRightColor: colors.border },
  entries: { flexGrow: 1, paddingHorizontal: space.md },
  brand: { paddingHorizontal: 10, paddingBottom: space.lg },
  entry: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 10,
    borderRadius: radius.row,
  },
  current: { backgroundColor: colors.sunken },
  label: { flex: 1 },
  foot: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: space.lg },
});
