import { delMany, get, keys, set, update } from 'idb-keyval';
import type { Storage } from '@/data/storage';
import { database, durably } from './database.web';

const otherTabs = new BroadcastChannel('habit-dashboard');

// Browsers offer this only on secure pages. Without it they may evict the data under pressure.
void navigator.storage?.persist();

/** Chromium keeps a large value in a file of its own. If that is gone, the value counts as damaged. */
async function blankIfLost(key: string, error: unknown): Promise<string> {
  if (!(error instanceof DOMException && error.name === 'NotReadableError')) throw error;
  await set(key, '', durably);
  return '';
}

/** IndexedDB, because AsyncStorage on the web is localStorage, which ends at 5 MB. */
export const storage: Storage = {
  get: (key) =>
    get<string>(key, database).then(
      (text) => text ?? null,
      (error: unknown) => blankIfLost(key, error),
    ),
  async update(key, change) {
    await update<string>(key, (stored) => change(stored ?? null), durably);
    otherTabs.postMessage(key);
  },
  async remove(removed) {
    await delMany(removed, durably);
    for (const key of removed) otherTabs.postMessage(key);
  },
  keys: () => keys<string>(database),
  watch(listener) {
    const onMessage = ({ data }: MessageEvent<string>): void => listener(data);
    otherTabs.addEventListener('message', onMessage);
    return () => otherTabs.removeEventListener('message', onMessage);
  },
};
