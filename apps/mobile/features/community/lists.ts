import { getPost, listBookmarks, listComments, listPosts } from '@habit/contract/client';
import type { Comment, Page, Post } from '@habit/contract/operations/community-shapes';
import { refusalOf } from '@/data/api-errors';
import { keys, onePage, type CommunityCache, type Shelf } from './cache';
import { useCache } from './use-cache';
import { useList, type List } from './use-list';

export function useShelf(shelf: Shelf): List<Post> {
  const read = shelf === 'feed' ? listPosts : listBookmarks;
  return useList({ queryKey: keys.shelf(shelf), read, keep: true });
}

function pageOf<Item>(...items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** A post that is gone, or whose address is no id, leaves every list and reads as empty. */
function emptyIfGone(cache: CommunityCache, postId: string): (error: unknown) => Page<never> {
  return (error) => {
    if (![404, 422].includes(refusalOf(error)?.status ?? 0)) throw error;
    cache.drop(({ id }) => id === postId, keys.posts);
    return pageOf();
  };
}

/** Holds the post, or nothing if it is gone. */
function usePost(id: string): List<Post> {
  const cache = useCache();
  return useList({
    queryKey: keys.post(id),
    read: (_, options) =>
      getPost(encodeURIComponent(id), options).then(
        (post) => {
          cache.putPost(post);
          return pageOf(post);
        },
        emptyIfGone(cache, id),
      ),
    known() {
      const post = cache.findPost(id);
      return post && onePage(pageOf(post));
    },
  });
}

function useComments(postId: string): List<Comment> {
  const cache = useCache();
  return useList<Comment>({
    queryKey: keys.comments(postId),
    read: (query, options) =>
      listComments(encodeURIComponent(postId), query, options).catch(emptyIfGone(cache, postId)),
  });
}

/** A post and its comments, which load and go offline together. */
export function useThread(id: string): { posts: List<Post>; comments: List<Comment> } {
  const posts = usePost(id);
  const comments = useComments(id);
  const together = {
    offline: posts.offline || comments.offline,
    fetching: posts.fetching || comments.fetching,
  };
  return { posts: { ...posts, ...together }, comments: { ...comments, ...together } };
}
