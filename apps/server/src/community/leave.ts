import type { TargetType } from '@habit/core/community';
import type { Db } from '@habit/db/database';
import { blocks } from '@habit/db/schema/blocks';
import { bookmarks } from '@habit/db/schema/bookmarks';
import { comments } from '@habit/db/schema/comments';
import { flags } from '@habit/db/schema/flags';
import { likes } from '@habit/db/schema/likes';
import { posts } from '@habit/db/schema/posts';
import { users } from '@habit/db/schema/users';
import { and, eq, inArray, ne, not, or, sql, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { openFlagsOn } from './flags';
import { CONTENT } from './visibility';

/** Whether an item stays in the queue without this member's report. A hidden one always does. */
function stillReported(targetType: TargetType, userId: string): SQL {
  const { id, reported, hidden } = CONTENT[targetType];
  const byOthers = and(openFlagsOn(targetType, id), ne(flags.reporterId, userId));
  return sql`${reported} and (${hidden} or exists (select from ${flags} where ${byOthers}))`;
}

/** Part of deleting an account, inside its transaction and before the user's row goes. */
export async function leaveCommunity(tx: Db, userId: string): Promise<void> {
  const touched = union(
    tx.select({ id: posts.id }).from(posts).where(eq(posts.authorId, userId)),
    tx.select({ id: comments.postId }).from(comments).where(eq(comments.authorId, userId)),
    tx.select({ id: likes.postId }).from(likes).where(eq(likes.userId, userId)),
    tx.select({ id: bookmarks.postId }).from(bookmarks).where(eq(bookmarks.userId, userId)),
    tx.select({ id: flags.postId }).from(flags).where(eq(flags.reporterId, userId)),
  );

  // Waits for the member's requests under way, then takes all that the cascade will need, in an
  // order that two members who leave at once agree on.
  await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
  await tx
    .select({ id: posts.id })
    .from(posts)
    .where(inArray(posts.id, touched))
    .orderBy(posts.id)
    .for('update');
  await tx
    .select()
    .from(blocks)
    .where(or(eq(blocks.userId, userId), eq(blocks.blockedId, userId)))
    .orderBy(blocks.userId, blocks.blockedId)
    .for('update');

  const theirLike = and(eq(likes.postId, posts.id), eq(likes.userId, userId));
  const theirComments = and(
    eq(comments.postId, posts.id),
    eq(comments.authorId, userId),
    not(comments.hidden),
  );
  await tx
    .update(posts)
    .set({
      likeCount: sql`${posts.likeCount} - ${tx.$count(likes, theirLike)}`,
      commentCount: sql`${posts.commentCount} - ${tx.$count(comments, theirComments)}`,
      reported: stillReported('post', userId),
    })
    .where(and(inArray(posts.id, touched), ne(posts.authorId, userId)));

  const flagged = tx
    .select({ id: flags.commentId })
    .from(flags)
    .where(eq(flags.reporterId, userId));
  await tx
    .update(comments)
    .set({ reported: stillReported('comment', userId) })
    .where(inArray(comments.id, flagged));
}
