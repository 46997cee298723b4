import { remembered } from '@habit/core/remembered';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { CommunityCache } from './cache';

const cacheBeside = remembered((kept: QueryClient) => new CommunityCache(kept));

/** The signed-in member's cache, which follows the network and the foreground while it is in use. */
export function useCache(): CommunityCache {
  const cache = cacheBeside(useQueryClient());
  useEffect(() => {
    cache.live.mount();
    return () => cache.live.unmount();
  }, [cache]);
  return cache;
}
