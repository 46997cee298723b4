import type { LocalDate } from '@habit/core';
import {
  createNavigationContainerRef,
  getFocusedRouteNameFromRoute,
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import { create } from 'zustand';

export type TabRoutes = { Home: undefined; Analytics: undefined; Community: undefined };

export type Routes = {
  Welcome: undefined;
  MailLink: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Onboarding: undefined;
  CheckIn: { date?: LocalDate } | undefined;
  History: undefined;
  Day: { date: LocalDate };
  Areas: undefined;
  Tasks: undefined;
  Rules: undefined;
  Goals: undefined;
  Affirmations: undefined;
  Reports: undefined;
  Report: { id: string };
  Post: { id: string };
  Moderation: undefined;
  Paywall: undefined;
  Settings: undefined;
  Sync: undefined;
};

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes the app's routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends Routes {}
  }
}

/** For navigating from outside a screen, such as from the drawer or a notification. */
export const navigationRef = createNavigationContainerRef<Routes>();

/** Closes all that lies over the tabs. Naming the tab that shows anyway would draw the navigators twice. */
export function backToTabs(tab?: keyof TabRoutes): void {
  const [tabs, covering] = navigationRef.getRootState()?.routes ?? [];
  const showing = (tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Home';
  if (tab && tab !== showing) navigationRef.navigate('Tabs', { screen: tab }, { pop: true });
  else if (covering) navigationRef.dispatch(StackActions.popToTop());
}

/** The name of the screen on show. It is kept outside React, so that it redraws no navigator. */
export const useRouteName = create<string | undefined>(() => undefined);

export function followRoute(): void {
  useRouteName.setState(navigationRef.getCurrentRoute()?.name, true);
}
