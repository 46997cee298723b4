import { reloadAppAsync } from 'expo';
import { AppState, Platform } from 'react-native';

export function deviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/**
 * Hermes keeps `Date` in the zone that it started in (facebook/hermes#1751), while `Intl` follows
 * the phone. So after a flight the app starts its JavaScript again. Drafts are on disk by then.
 */
export function restartOnZoneChange(): void {
  if (Platform.OS === 'web') return;
  const startedIn = deviceTimeZone();
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && deviceTimeZone() !== startedIn)
      void reloadAppAsync('The time zone changed');
  });
}
