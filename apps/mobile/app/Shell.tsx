import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/tokens';
import { Drawer } from './Drawer';
import { fetchLaterScreens } from './later';
import { linking } from './linking';
import { Navigator, type Stage } from './Navigator';
import { navigationRef } from './routes';

const AFTER_FIRST_PAINT_MS = 300;

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page, primary: colors.accent },
};

/** The screens with the drawer beside or over them. */
export function Shell({ stage }: { stage: Stage }): ReactElement {
  const { t } = useTranslation();
  const [current, setCurrent] = useState<string>();
  const followRoute = (): void => setCurrent(navigationRef.getCurrentRoute()?.name);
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
      <View style={styles.shell}>
        {stage === 'member' && <Drawer current={current} />}
        <View role="main" style={styles.screens}>
          <Navigator stage={stage} />
        </View>
      </View>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1, overflow: 'hidden' },
});
