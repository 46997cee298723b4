import { createStore, delMany, get, keys, update } from 'idb-keyval';
import type { Storage } from '@/data/storage';

// IndexedDB, because AsyncStorage on the web is localStorage, which ends at 5 MB.
const database = createStore('habit-dashboard', 'values');
const otherTabs = new BroadcastChannel('habit-dashboard');

// Browsers offer this only on secure pages. Without it they may evict the data under pressure.
void navigator.storage?.persist();

export const storage: Storage = {
  get: async (key) => (await get<string>(key, database)) ?? null,
  async update(key, change) {
    await update<string>(key, (stored) => change(stored ?? null), database);
    otherTabs.postMessage(key);
  },
  async remove(removed) {
    await delMany(removed, database);
    for (const key of removed) otherTabs.postMessage(key);
  },
  keys: () => keys<string>(database),
  watch(listener) {
    const onMessage = ({ data }: MessageEvent<string>): void => listener(data);
    otherTabs.addEventListener('message', onMessage);
    return () => otherTabs.removeEventListener('message', onMessage);
  },
};
