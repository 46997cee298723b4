import type { LocalDate } from '@habit/core';
import { navigationRef } from '@/app/routes';

/** After a cold start the tap is heard before the screens exist, so it waits for them. */
export function openCheckIn(date: LocalDate): void {
  if (!navigationRef.isReady()) {
    const stop = navigationRef.addListener('ready', () => {
      stop();
      openCheckIn(date);
    });
  } else if (navigationRef.getRootState()?.routeNames.includes('CheckIn')) {
    navigationRef.navigate('CheckIn', { date }, { pop: true });
  }
}
