import { t } from 'i18next';
import { followReducedMotion } from '@/components/motion';
import { toast } from '@/components/Toast';
import { connectApi } from '@/data/api';
import { restoreSession, SESSION_KEY } from '@/data/session';
import { SET_ASIDE } from '@/data/stored-value';
import { followClock } from '@/data/today';
import { followConnectivity } from '@/device/connectivity';
import { loadFonts } from '@/device/fonts';
import { followReleases } from '@/device/release';
import { holdSplash } from '@/device/splash';
import { storage } from '@/device/storage';
import { restartOnZoneChange } from '@/device/time-zone';
import { removeLeftoverFiles } from '@/features/goals/leftover-files';
import { startTranslations } from '@/locales';

const UNREADABLE_SESSION = SESSION_KEY + SET_ASIDE;

/** Opens what the device holds. It can be tried again if the disk fails. */
export async function openSession(): Promise<void> {
  await restoreSession();
  if ((await storage.get(UNREADABLE_SESSION)) === null) return;
  toast(t('sync:unreadable.session'));
  await storage.remove([UNREADABLE_SESSION]);
}

/** Connects the app to the device, and resolves when the first screen can be drawn. */
export async function startUp(): Promise<void> {
  void holdSplash();
  const session = openSession();
  startTranslations();
  connectApi();
  followClock();
  restartOnZoneChange();
  followConnectivity();
  followReducedMotion();
  followReleases();
  await Promise.all([session, loadFonts()]);
  // The app may have been killed during a sign-out.
  removeLeftoverFiles();
}
