import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { later } from './later';
import type { Routes } from './routes';
import { CheckInScreen } from './screens/CheckInScreen';
import { HistoryScreen } from './screens/HistoryScreen';
import { screenLayout, stackOptions } from './stack-look';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<Routes>();

const Affirmations = later('AffirmationsScreen');
const Areas = later('AreasScreen');
const Day = later('DayScreen');
const Goals = later('GoalsScreen');
const MailLink = later('MailLinkScreen');
const Moderation = later('ModerationScreen');
const Onboarding = later('OnboardingScreen');
const Paywall = later('PaywallScreen');
const Post = later('PostScreen');
const Report = later('ReportScreen');
const Reports = later('ReportsScreen');
const Rules = later('RulesScreen');
const Settings = later('SettingsScreen');
const Sync = later('SyncScreen');
const Tasks = later('TasksScreen');
const Welcome = later('WelcomeScreen');

/** The swipe back on iOS would otherwise take a drag that starts on a slider's 0. */
const CLEAR_OF_SLIDERS = { gestureResponseDistance: 20 };

/** Where the app stands: nobody is signed in, a new account has no areas yet, or all is set up. */
export type Stage = 'signedOut' | 'onboarding' | 'member';

/** `getComponent` leaves a screen's modules unevaluated until it is opened. */
export function Navigator({ stage }: { stage: Stage }): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, ...stackOptions() }}
      screenLayout={screenLayout}
    >
      {stage === 'signedOut' && <Stack.Screen name="Welcome" component={Welcome} />}
      {stage === 'member' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="CheckIn"
            options={CLEAR_OF_SLIDERS}
            getComponent={() => CheckInScreen}
          />
          <Stack.Screen name="History" getComponent={() => HistoryScreen} />
          <Stack.Screen name="Day" component={Day} />
          <Stack.Screen name="Areas" component={Areas} />
          <Stack.Screen name="Tasks" component={Tasks} />
          <Stack.Screen name="Rules" component={Rules} />
          <Stack.Screen name="Goals" component={Goals} />
          <Stack.Screen name="Affirmations" component={Affirmations} />
          <Stack.Screen name="Reports" component={Reports} />
          <Stack.Screen name="Report" component={Report} />
          <Stack.Screen name="Post" component={Post} />
          <Stack.Screen name="Moderation" component={Moderation} />
          <Stack.Screen name="Paywall" component={Paywall} />
          <Stack.Screen name="Settings" component={Settings} />
          <Stack.Screen name="Sync" component={Sync} />
        </Stack.Group>
      )}
      {stage !== 'signedOut' && (
        <Stack.Screen name="Onboarding" navigationKey={stage} component={Onboarding} />
      )}
      <Stack.Screen name="MailLink" component={MailLink} />
    </Stack.Navigator>
  );
}
