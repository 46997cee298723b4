import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { serverUrl } from '@/device/server-url';
import type { Routes } from './routes';

export const linking: LinkingOptions<Routes> = {
  prefixes: [createURL('/'), serverUrl],
  config: {
    // A screen opened by its address has Home behind it.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      MailLink: 'link',
      Tabs: { screens: { Home: '', Analytics: 'analytics', Community: 'community' } },
      Onboarding: 'onboarding',
      CheckIn: 'check-in',
      History: 'history',
      Day: 'history/:date',
      Areas: 'areas',
      Tasks: 'tasks',
      Rules: 'rules',
      Goals: 'goals',
      Affirmations: 'affirmations',
      Reports: 'reports',
      Report: 'reports/:id',
      Post: 'community/:id',
      Moderation: 'moderation',
      Paywall: 'pro',
      Settings: 'settings',
      Sync: 'sync',
    },
  },
};
