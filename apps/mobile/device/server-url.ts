import Constants from 'expo-constants';

/**
 * From EXPO_PUBLIC_SERVER_URL, by way of app.config.js. Read here from `process.env`, Metro's cache
 * would keep the address of an earlier build.
 */
export const serverUrl = Constants.expoConfig?.extra?.serverUrl as string;
