import 'react-native-gesture-handler/jestSetup';
import { http } from '@habit/contract/send';
import { configure } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { startTranslations } from '@/locales';

// Only what is native is replaced, by the library's own stand-in where it has one.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// jest-expo lacks some of its native modules. This is a phone that has never allowed reminders.
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => undefined,
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => crypto.getRandomValues(bytes),
}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    executionEnvironment: 'bare',
    linkingUri: '',
    expoConfig: {
      scheme: 'habitdashboard',
      version: '1.0.0',
      extra: { serverUrl: 'http://127.0.0.1:8080' },
    },
  },
}));

configure({ asyncUtilTimeout: 20_000 });
startTranslations();

// The phone is offline, unless a test sets an adapter of its own.
beforeEach(() => {
  http.defaults.adapter = (config) =>
    Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
});
