import type { Post } from '@habit/contract/operations/community-shapes';
import { toStamp } from '@habit/core';
import { bookmarks } from '@habit/db/schema/bookmarks';
import { likes } from '@habit/db/schema/likes';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { changeCount } from './counts';
import { asMember, lockVisible } from './locks';
import { readPost } from './posts';

const TABLES = { like: likes, bookmark: bookmarks };

export type Mark = keyof typeof TABLES;

/** Puts a like or a bookmark on a post, or takes it off. Doing so twice changes nothing. */
export function setMark(
  { db, now }: Context,
  userId: string,
  { postId, mark, on }: { postId: string; mark: Mark; on: boolean },
): Promise<Post> {
  const table = TABLES[mark];
  return asMember(db, userId, async (tx) => {
    await lockVisible(tx, userId, { targetType: 'post', id: postId });
    const [changed] = on
      ? await tx
          .insert(table)
          .values({ postId, userId, createdAt: toStamp(now()) })
          .onConflictDoNothing()
          .returning()
      : await tx
          .delete(table)
          .where(and(eq(table.postId, postId), eq(table.userId, userId)))
          .returning();
    if (changed && mark === 'like') await changeCount(tx, postId, 'likeCount', on ? 1 : -1);
    return readPost(tx, userId, postId);
  });
}
