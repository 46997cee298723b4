import type { Page, Post } from '@habit/contract/operations/community-shapes';
import { toStamp } from '@habit/core';
import type { Db } from '@habit/db/database';
import { bookmarks } from '@habit/db/schema/bookmarks';
import { likes } from '@habit/db/schema/likes';
import { posts } from '@habit/db/schema/posts';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Account } from '../auth/accounts';
import type { Context } from '../context';
import { spendPost } from './allowances';
import { asSent, requireName } from './authoring';
import { asMember, gone } from './locks';
import { inIndexOrder, keyset, pageFrom } from './paging';
import { contentFields, visibleTo } from './visibility';

// A scalar subquery is always a look-up by key; `exists` may read all of the member's marks.
function isMarked(userId: string, table: typeof likes | typeof bookmarks): SQL<boolean> {
  const theirs = and(eq(table.postId, posts.id), eq(table.userId, userId));
  return sql`coalesce((select true from ${table} where ${theirs}), false)`;
}

const postFieldsFor = (userId: string) => ({
  ...contentFields(posts),
  type: posts.type,
  likeCount: posts.likeCount,
  commentCount: posts.commentCount,
  liked: isMarked(userId, likes),
  bookmarked: isMarked(userId, bookmarks),
});

export async function readFeed(db: Db, userId: string, cursor?: string): Promise<Page<Post>> {
  const { past, order, limit } = keyset([posts.createdAt, posts.id], cursor);
  return pageFrom(
    await db
      .select(postFieldsFor(userId))
      .from(posts)
      .where(and(visibleTo(userId, posts), past))
      .orderBy(...order)
      .limit(limit),
  );
}

export async function readBookmarks(db: Db, userId: string, cursor?: string): Promise<Page<Post>> {
  const { past, order, limit } = keyset([bookmarks.createdAt, bookmarks.postId], cursor);
  const rows = await inIndexOrder(db, (tx) =>
    tx
      .select({ ...postFieldsFor(userId), markedAt: bookmarks.createdAt })
      .from(bookmarks)
      .innerJoin(posts, eq(posts.id, bookmarks.postId))
      .where(and(eq(bookmarks.userId, userId), visibleTo(userId, posts), past))
      .orderBy(...order)
      .limit(limit),
  );
  const { items, nextCursor } = pageFrom(rows, ({ markedAt }) => markedAt);
  return { items: items.map(({ markedAt: _, ...post }) => post), nextCursor };
}

async function findPost(db: Db, userId: string, id: string): Promise<Post | undefined> {
  const [post] = await db
    .select(postFieldsFor(userId))
    .from(posts)
    .where(and(eq(posts.id, id), visibleTo(userId, posts)));
  return post;
}

export async function readPost(db: Db, userId: string, id: string): Promise<Post> {
  const post = await findPost(db, userId, id);
  if (!post) throw gone('post');
  return post;
}

export function addPost(
  { db, now }: Context,
  account: Account,
  { id = randomUUID(), ...fields }: Pick<Post, 'type' | 'text'> & { id?: string },
): Promise<Post> {
  requireName(account);
  const sent = { ...fields, id, authorId: account.id };
  return asMember(db, account.id, async (tx) => {
    const [added] = await tx
      .insert(posts)
      .values({ ...sent, createdAt: toStamp(now()) })
      .onConflictDoNothing()
      .returning({ id: posts.id });
    if (added) await spendPost(tx, now(), account);
    return asSent(await findPost(tx, account.id, id), sent);
  });
}

export async function removePost(db: Db, userId: string, id: string): Promise<void> {
  const [removed] = await db
    .delete(posts)
    .where(and(eq(posts.id, id), eq(posts.authorId, userId)))
    .returning({ id: posts.id });
  if (!removed) throw gone('post');
}
