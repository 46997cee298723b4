import type { Content } from '@habit/contract/operations/community-shapes';
import { useCache } from './use-cache';

type Change = (request: Promise<unknown>, removes?: (item: Content) => boolean) => Promise<void>;

/**
 * Waits for a request, then brings the lists up to date. A failure does that too: the item may be
 * gone, the server out of reach, or only the reply lost.
 */
export function useChange(): Change {
  const cache = useCache();
  return (request, removes) =>
    request.then(() => removes && cache.drop(removes)).finally(() => void cache.reload());
}
