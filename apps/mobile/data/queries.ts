import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import { useSyncExternalStore } from 'react';
import { storage } from '@/device/storage';
import { useSession } from './session';
import { userPrefix } from './storage';

/** Holds only what the server owns and can send again: plans, reports and the feed. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    // A mutation fails at once when offline, instead of waiting unseen to be sent later.
    defaultOptions: {
      queries: { gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function createQueryPersister(userId: string): Persister {
  return createAsyncStoragePersister({
    key: `${userPrefix(userId)}queries`,
    storage: {
      getItem: storage.get,
      removeItem: (key) => storage.remove([key]),
      // Its writes are delayed, and must not bring data back after a sign-out.
      setItem: async (key, value) =>
        useSession.getState().user?.id === userId && storage.update(key, () => value),
    },
  });
}

export function useOnline(): boolean {
  return useSyncExternalStore(
    (changed) => onlineManager.subscribe(changed),
    () => onlineManager.isOnline(),
  );
}
