import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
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
      // By default, one failed refetch would take a query off the disk.
      dehydrate: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
    },
  });
}

/** An error holds its request, and with it the access token, so only the data is stored. */
function withoutErrors(client: PersistedClient): PersistedClient {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null },
  }));
  return { ...client, clientState: { ...client.clientState, queries } };
}

export function createQueryPersister(userId: string): Persister {
  return createAsyncStoragePersister({
    key: `${userPrefix(userId)}queries`,
    serialize: (client) => JSON.stringify(withoutErrors(client)),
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
