import { focusManager } from '@tanstack/react-query';
import { create } from 'zustand';

export const useNewRelease = create<{ open?: () => void }>(() => ({}));

/** No network, most likely. The next start or return to the app tries again. */
const noteFailure = (error: unknown): void => console.info('No release was fetched', error);

function offer(worker: ServiceWorker): void {
  function open(): void {
    // Another tab may have let it take over already.
    if (worker.state !== 'installed') return location.reload();
    worker.addEventListener('statechange', () => location.reload(), { once: true });
    worker.postMessage({ type: 'SKIP_WAITING' });
  }
  useNewRelease.setState({ open });
}

function watch(registration: ServiceWorkerRegistration): void {
  const offerWaiting = (): void => void (registration.waiting && offer(registration.waiting));
  const followInstall = (): void =>
    registration.installing?.addEventListener('statechange', offerWaiting);
  offerWaiting();
  followInstall();
  registration.addEventListener('updatefound', followInstall);
  focusManager.subscribe((focused) => focused && registration.update().catch(noteFailure));
}

/** Installs the service worker. A new release waits until the user asks for it or every tab has closed. */
export function followReleases(): void {
  // Browsers offer service workers only on secure pages, and the development server builds none.
  if (__DEV__ || !navigator.serviceWorker) return;
  navigator.serviceWorker.register('/sw.js').catch(noteFailure);
  void navigator.serviceWorker.ready.then(watch);
}
