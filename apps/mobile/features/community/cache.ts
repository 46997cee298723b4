import type { Content, Page, Post } from '@habit/contract/operations/community-shapes';
import { QueryClient, type InfiniteData, type QueryFilters } from '@tanstack/react-query';

const FRESH_MS = 30_000;

export type Pages<Item> = InfiniteData<Page<Item>, string | undefined>;
export type Shelf = 'feed' | 'bookmarks';

/** Each names a paged list. An open post is a list of one, so that one edit reaches every copy. */
export const keys = {
  content: ['community', 'content'],
  posts: ['community', 'content', 'posts'],
  shelf: (shelf: Shelf) => [...keys.posts, shelf],
  post: (id: string) => [...keys.posts, 'open', id],
  comments: (postId: string) => [...keys.content, 'comments', postId],
  queue: (status: string) => ['community', 'queue', status],
  blocks: ['community', 'blocks'],
};

export function onePage<Item>(page: Page<Item>): Pages<Item> {
  return { pages: [page], pageParams: [undefined] };
}

/**
 * The app's own query client writes all that it holds to disk. So lists live in memory, and
 * that client is given only a first page to keep.
 */
export class CommunityCache {
  readonly live = new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        staleTime: FRESH_MS,
        refetchOnMount: 'always',
        refetchOnReconnect: 'always',
      },
      mutations: { networkMode: 'always' },
    },
  });

  constructor(readonly kept: QueryClient) {}

  findPost(id: string): Post | undefined {
    return [this.live, this.kept]
      .flatMap((client) => client.getQueriesData<Pages<Post>>({ queryKey: keys.posts }))
      .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
      .find((post) => post.id === id);
  }

  putPost(post: Post): void {
    this.edit<Post>(keys.posts, (items) => items.map((old) => (old.id === post.id ? post : old)));
  }

  drop(isGone: (item: Content) => boolean, queryKey = keys.content): void {
    this.edit<Content>(queryKey, (items) => items.filter((item) => !isGone(item)));
  }

  /** Reads again what is showing, and the rest when it next shows. An answer under way is too old. */
  async reload(filters: QueryFilters = {}): Promise<void> {
    const found = new Set(this.live.getQueryCache().findAll(filters));
    const same: QueryFilters = { predicate: (query) => found.has(query) };
    await this.live.cancelQueries(same);
    await this.live.invalidateQueries(same);
  }

  private edit<Item>(queryKey: string[], change: (items: Item[]) => Item[]): void {
    for (const client of [this.live, this.kept])
      for (const query of client.getQueryCache().findAll({ queryKey })) {
        const data = query.state.data as Pages<Item> | undefined;
        const pages = data?.pages.map((page) => ({ ...page, items: change(page.items) }));
        // Unlike `setQueryData`, this doesn't make a stale list count as fresh.
        if (pages) query.setState({ data: { ...data, pages } });
      }
  }
}
