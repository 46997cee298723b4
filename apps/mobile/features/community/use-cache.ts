import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { CommunityCache } from './cache';

const caches = new WeakMap<QueryClient, CommunityCache>();

function cacheBeside(kept: QueryClient): CommunityCache {
  const cache = caches.get(kept) ?? new CommunityCache(kept);
  caches.set(kept, cache);
  return cache;
}

/** The signed-in member's cache, which follows the network and the foreground while it is in use. */
export function useCache(): CommunityCache {
  const cache = cacheBeside(useQueryClient());
  useEffect(() => {
    cache.live.mount();
    return () => cache.live.unmount();
  }, [cache]);
  return cache;
}
