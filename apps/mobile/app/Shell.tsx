import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Box } from '@/components/plain';
import { colors } from '@/constants/tokens';
import { Drawer } from './Drawer';
import { fetchLaterScreens } from './later';
import { linking } from './linking';
import { Navigator, type Stage } from './Navigator';
import { followRoute, navigationRef } from './routes';

const AFTER_FIRST_PAINT_MS = 300;

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, primary: colors.accent },
};

/** The screens with the drawer beside or over them. */
export function Shell({ stage }: { stage: Stage }): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    const timer = setTimeout(fetchLaterScreens, AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={followRoute}
      onStateChange={followRoute}
    >
      <Box style={styles.shell}>
        {stage === 'member' && <Drawer />}
        <Box role="main" style={styles.screens}>
          <Navigator stage={stage} />
        </Box>
      </Box>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },

  // A stack as tall as the page restyles the whole document at each screen, for an address bar that never moves here.
  screens: { flex: 1, overflow: 'hidden', marginBottom: Platform.OS === 'web' ? 1 : 0 },
});
