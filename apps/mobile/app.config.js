const { withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');
const { version } = require('../../package.json');

const APP_ID = 'app.habitdashboard';
const PAGE = '#0b0b0c';
const ACCENT = '#E03131';

const { EXPO_PUBLIC_SERVER_URL: serverUrl = 'http://127.0.0.1:8080' } = process.env;
if (!/^https?:\/\/[^\s/]+\/?$/.test(serverUrl))
  throw new Error('EXPO_PUBLIC_SERVER_URL must look like https://habits.example.com');

/** Android's default of 6 MB is less than ten years of check-ins. */
function withLargeStorage(config) {
  return withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== key),
      { type: 'property', key, value: '512' },
    ];
    return gradle;
  });
}

/** Reminders are scheduled on the phone, but expo-notifications always asks for remote push. */
function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

module.exports = {
  name: 'Habit Dashboard',
  slug: 'habit-dashboard',
  version,
  scheme: 'habitdashboard',
  icon: './assets/icon.png',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  primaryColor: ACCENT,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PAGE,
    },
    // Entries are private, and a new phone gets them from the user's own server.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  extra: { serverUrl: serverUrl.replace(/\/$/, '') },
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  // The first in this list is the last to change a native file.
  plugins: [
    withoutRemotePush,
    withLargeStorage,
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo as the vision image of a goal.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: PAGE },
    ],
    '@react-native-community/datetimepicker',
  ],
};
