import type { LocalDate } from '@habit/core';
import { navigationRef } from '@/app/routes';
import { closeDrawer } from '@/components/drawer-state';

/** After a cold start the tap is heard before the screens exist, so it waits for them. */
export function openCheckIn(date: LocalDate): void {
  if (!navigationRef.isReady()) {
    const stop = navigationRef.addListener('ready', () => {
      stop();
      openCheckIn(date);
    });
  } else if (navigationRef.getRootState()?.routeNames.includes('CheckIn')) {
    closeDrawer();
    navigationRef.navigate('CheckIn', { date }, { pop: true });
  }
}
