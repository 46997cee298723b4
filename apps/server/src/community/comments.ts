import type { Comment, Page } from '@habit/contract/operations/community-shapes';
import { toStamp } from '@habit/core';
import type { Db } from '@habit/db/database';
import { comments } from '@habit/db/schema/comments';
import { and, eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Account } from '../auth/accounts';
import type { Context } from '../context';
import { spendHourly } from './allowances';
import { asSent, requireName } from './authoring';
import { changeCount } from './counts';
import { asMember, lock, lockVisible } from './locks';
import { inIndexOrder, keyset, pageFrom } from './paging';
import { readPost } from './posts';
import { contentFields, visibleTo } from './visibility';

const commentFields = { ...contentFields(comments), postId: comments.postId };

export async function readComments(
  db: Db,
  userId: string,
  postId: string,
  cursor?: string,
): Promise<Page<Comment>> {
  const { past, order, limit } = keyset([comments.createdAt, comments.id], cursor);
  // The comments of a hidden post are hidden with it.
  await readPost(db, userId, postId);
  const rows = await inIndexOrder(db, (tx) =>
    tx
      .select(commentFields)
      .from(comments)
      .where(and(eq(comments.postId, postId), visibleTo(userId, comments), past))
      .orderBy(...order)
      .limit(limit),
  );
  return pageFrom(rows);
}

export function addComment(
  { db, now }: Context,
  account: Account,
  { id = randomUUID(), postId, text }: Pick<Comment, 'postId' | 'text'> & { id?: string },
): Promise<Comment> {
  requireName(account);
  const sent = { id, postId, text, authorId: account.id };
  return asMember(db, account.id, async (tx) => {
    await lockVisible(tx, account.id, { targetType: 'post', id: postId });
    const [added] = await tx
      .insert(comments)
      .values({ ...sent, createdAt: toStamp(now()) })
      .onConflictDoNothing()
      .returning({ id: comments.id });
    if (added) {
      await spendHourly(tx, now(), account.id, 'comments');
      await changeCount(tx, postId, 'commentCount', 1);
    }
    const [stored] = await tx
      .select(commentFields)
      .from(comments)
      .where(and(eq(comments.id, id), visibleTo(account.id, comments)));
    return asSent(stored, sent);
  });
}

export function removeComment(db: Db, userId: string, id: string): Promise<void> {
  return asMember(db, userId, async (tx) => {
    const { postId, hidden } = await lock(tx, { targetType: 'comment', id }, ({ authorId }) =>
      eq(authorId, userId),
    );
    await tx.delete(comments).where(eq(comments.id, id));
    if (!hidden) await changeCount(tx, postId, 'commentCount', -1);
  });
}
