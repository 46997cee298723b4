// Every change locks its member, then one post, and only then what belongs to that post. This
// order keeps counts exact and rules out deadlocks, also with `leaveCommunity`. A transaction must
// not update a post or comment twice: PostgreSQL would then lock its author, out of order.
import type { TargetType } from '@habit/core/community';
import type { Db } from '@habit/db/database';
import { comments } from '@habit/db/schema/comments';
import { posts } from '@habit/db/schema/posts';
import { users } from '@habit/db/schema/users';
import { and, eq, type SQL } from 'drizzle-orm';
import { notFound, notSignedIn, type ApiError } from '../http/errors';
import { CONTENT, visibleTo, type ContentTable } from './visibility';

export interface Target {
  targetType: TargetType;
  id: string;
}

export interface Locked extends Target {
  postId: string;
  authorId: string;
  hidden: boolean;
}

export function gone(targetType: TargetType): ApiError {
  return notFound(`This ${targetType} is no longer here`);
}

/** Keeps an account from being deleted until the transaction ends. False if it has been. */
export async function holdMember(tx: Db, userId: string): Promise<boolean> {
  const held = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  return held.length > 0;
}

export function asMember<Result>(
  db: Db,
  userId: string,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (tx) => {
    if (!(await holdMember(tx, userId))) throw notSignedIn();
    return work(tx);
  });
}

/** Locks the target's post, then reads the target. One that fails `only` is answered as missing. */
export async function lock(
  tx: Db,
  { targetType, id }: Target,
  only?: (table: ContentTable) => SQL,
): Promise<Locked> {
  const postId =
    targetType === 'post'
      ? id
      : tx.select({ id: comments.postId }).from(comments).where(eq(comments.id, id));
  const [post] = await tx
    .select({ id: posts.id })
    .from(posts)
    .where(eq(posts.id, postId))
    .for('update');
  const table = CONTENT[targetType];
  const [item] = await tx
    .select({ authorId: table.authorId, hidden: table.hidden })
    .from(table)
    .where(and(eq(table.id, id), only?.(table)));
  if (!post || !item) throw gone(targetType);
  return { targetType, id, postId: post.id, ...item };
}

export function lockVisible(tx: Db, userId: string, target: Target): Promise<Locked> {
  return lock(tx, target, (table) => visibleTo(userId, table));
}
