import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { Icon } from '@/components/Icon';
import { Box } from '@/components/plain';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsWide } from '@/components/use-is-wide';
import { BAR_TEXT_SCALE, colors, space } from '@/constants/tokens';
import { later } from './later';
import { TAB_ICONS } from './menu';
import type { TabRoutes } from './routes';
import { HomeScreen } from './screens/HomeScreen';

// Off by default on the web, where a hidden tab would then still take the keyboard's focus.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

const Analytics = later('AnalyticsScreen');
const Community = later('CommunityScreen');

/** On wide screens the sidebar lists the tabs instead. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  if (useIsWide()) return null;
  return (
    <Box role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {(state.routeNames as (keyof TabRoutes)[]).map((name, index) => {
        const selected = index === state.index;
        const color = selected ? colors.accentText : colors.textSoft;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={TAB_ICONS[name]} size={21} color={color} />
            <Text
              variant="tab"
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              color={color}
              numberOfLines={1}
            >
              {t(`screens.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Analytics" component={Analytics} />
      <Tab.Screen name="Community" component={Community} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: space.sm },
});
