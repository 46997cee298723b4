import { followReducedMotion } from '@/components/motion';
import { connectApi } from '@/data/api';
import { restoreSession } from '@/data/session';
import { followClock } from '@/data/today';
import { followConnectivity } from '@/device/connectivity';
import { loadFonts } from '@/device/fonts';
import { startTranslations } from '@/locales';

/** Connects the app to the device, and resolves when the first screen can be drawn. */
export async function startUp(): Promise<void> {
  const session = restoreSession();
  startTranslations();
  connectApi();
  followClock();
  followConnectivity();
  followReducedMotion();
  await Promise.all([session, loadFonts()]);
}
