const { withGradleProperties } = require('expo/config-plugins');
const { version } = require('../../package.json');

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

module.exports = {
  name: 'Habit Dashboard',
  slug: 'habit-dashboard',
  version,
  scheme: 'habitdashboard',
  userInterfaceStyle: 'dark',
  backgroundColor: '#0b0b0c',
  ios: { bundleIdentifier: 'app.habitdashboard', supportsTablet: true },
  android: { package: 'app.habitdashboard' },
  web: { output: 'single' },
  experiments: { reactCompiler: true },
  plugins: [withLargeStorage],
};
