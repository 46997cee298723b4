import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { isMotionReduced } from '@/components/motion';
import type { Routes } from './routes';
import { AffirmationsScreen } from './screens/AffirmationsScreen';
import { AreasScreen } from './screens/AreasScreen';
import { CheckInScreen } from './screens/CheckInScreen';
import { DayScreen } from './screens/DayScreen';
import { GoalsScreen } from './screens/GoalsScreen';
import { HistoryScreen } from './screens/HistoryScreen';
import { MailLinkScreen } from './screens/MailLinkScreen';
import { ModerationScreen } from './screens/ModerationScreen';
import { OnboardingScreen } from './screens/OnboardingScreen';
import { PaywallScreen } from './screens/PaywallScreen';
import { PostScreen } from './screens/PostScreen';
import { ReportScreen } from './screens/ReportScreen';
import { ReportsScreen } from './screens/ReportsScreen';
import { RulesScreen } from './screens/RulesScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { SyncScreen } from './screens/SyncScreen';
import { TasksScreen } from './screens/TasksScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<Routes>();

/** Where the app stands: nobody is signed in, a new account has no areas yet, or all is set up. */
export type Stage = 'signedOut' | 'onboarding' | 'member';

/** `getComponent` leaves a screen's modules unevaluated until it is opened. */
export function Navigator({ stage }: { stage: Stage }): ReactElement {
  const animation = Platform.OS === 'web' || isMotionReduced() ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation, cardStyle: styles.card }}>
      {stage === 'signedOut' && <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />}
      {stage === 'member' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="CheckIn" getComponent={() => CheckInScreen} />
          <Stack.Screen name="History" getComponent={() => HistoryScreen} />
          <Stack.Screen name="Day" getComponent={() => DayScreen} />
          <Stack.Screen name="Areas" getComponent={() => AreasScreen} />
          <Stack.Screen name="Tasks" getComponent={() => TasksScreen} />
          <Stack.Screen name="Rules" getComponent={() => RulesScreen} />
          <Stack.Screen name="Goals" getComponent={() => GoalsScreen} />
          <Stack.Screen name="Affirmations" getComponent={() => AffirmationsScreen} />
          <Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
          <Stack.Screen name="Report" getComponent={() => ReportScreen} />
          <Stack.Screen name="Post" getComponent={() => PostScreen} />
          <Stack.Screen name="Moderation" getComponent={() => ModerationScreen} />
          <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
        </Stack.Group>
      )}
      {stage !== 'signedOut' && (
        <Stack.Screen
          name="Onboarding"
          navigationKey={stage}
          getComponent={() => OnboardingScreen}
        />
      )}
      <Stack.Screen name="MailLink" getComponent={() => MailLinkScreen} />
    </Stack.Navigator>
  );
}

// Without this the web's cards grow with their content, and the whole page scrolls.
const styles = StyleSheet.create({ card: { flex: 1 } });
