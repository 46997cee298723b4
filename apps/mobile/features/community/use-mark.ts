import { bookmarkPost, likePost, unbookmarkPost, unlikePost } from '@habit/contract/client';
import type { Post } from '@habit/contract/operations/community-shapes';
import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { describeError } from '@/components/describe-error';
import { toast } from '@/components/Toast';
import { haptics } from '@/device/haptics';
import { keys } from './cache';
import { useCache } from './use-cache';

const REQUESTS = {
  liked: { add: likePost, remove: unlikePost },
  bookmarked: { add: bookmarkPost, remove: unbookmarkPost },
};

/** Shows a tap at once. The cache holds only the server's answers, so a failure undoes itself. */
export function useMark(
  post: Post,
  mark: keyof typeof REQUESTS,
): { on: boolean; toggle: () => void } {
  const cache = useCache();
  const { mutate, isPending, variables } = useMutation(
    {
      // Quick taps reach the server in their order.
      scope: { id: post.id },
      mutationFn: (on: boolean) => REQUESTS[mark][on ? 'add' : 'remove'](post.id),
      onSuccess(changed) {
        cache.putPost(changed);
        if (!changed.bookmarked) cache.drop(({ id }) => id === post.id, keys.shelf('bookmarks'));
        else if (mark === 'bookmarked') void cache.reload({ queryKey: keys.shelf('bookmarks') });
        void cache.reload({ queryKey: keys.posts, fetchStatus: 'fetching' });
      },
      onError(error) {
        toast(t(`${mark}.failed`, { ns: 'community', why: describeError(error) }));
        void cache.reload();
      },
    },
    cache.live,
  );
  const on = isPending ? variables : post[mark];
  function toggle(): void {
    haptics.select();
    mutate(!on);
  }
  return { on, toggle };
}
