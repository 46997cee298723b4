import type { Page } from '@habit/contract/operations/community-shapes';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useIsRestoring } from '@tanstack/react-query';
import { isUnreachable } from '@/data/api-errors';
import { useOnline } from '@/data/queries';
import { onePage, type Pages } from './cache';
import { useCache } from './use-cache';

const RETRY_MS = 5000;

interface ListSource<Item> {
  queryKey: string[];
  read: (query: { cursor?: string }, options: { signal: AbortSignal }) => Promise<Page<Item>>;
  /** Keeps the first page on the device, to be read offline. */
  keep?: boolean;
  /** What is already known, shown until the server answers. */
  known?: () => Pages<Item> | undefined;
}

export interface List<Item> {
  /** Undefined until there is something to show. */
  items: Item[] | undefined;
  error: Error | null;
  offline: boolean;
  fetching: boolean;
  /** Undefined at the end of the list. */
  loadMore: (() => void) | undefined;
  /** Goes back to one page, and reads again all that is showing. */
  refresh: () => Promise<void>;
}

export function useList<Item>({ queryKey, read, keep, known }: ListSource<Item>): List<Item> {
  const cache = useCache();
  const online = useOnline();
  const restoring = useIsRestoring();
  const { data, error, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery(
    {
      queryKey,
      async queryFn({ pageParam: cursor, signal }) {
        const page = await read({ cursor }, { signal });
        if (keep && cursor === undefined) cache.kept.setQueryData(queryKey, onePage(page));
        return page;
      },
      initialPageParam: undefined as string | undefined,
      getNextPageParam: ({ nextCursor }) => nextCursor,
      // It is read again once the device's copy has been restored.
      initialData: restoring
        ? undefined
        : (known ?? (() => cache.kept.getQueryData<Pages<Item>>(queryKey))),
      initialDataUpdatedAt: 0,
      enabled: useIsFocused(),
      refetchInterval: ({ state }) => isUnreachable(state.error) && RETRY_MS,
    },
    cache.live,
  );

  async function refresh(): Promise<void> {
    if (!online) return;
    const [first] = data?.pages ?? [];
    if (first && !error) cache.live.setQueryData(queryKey, onePage(first));
    await cache.reload();
  }

  return {
    items: data?.pages.flatMap(({ items }) => items),
    error,
    offline: !online || isUnreachable(error),
    fetching: isFetching,
    loadMore: hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined,
    refresh,
  };
}
