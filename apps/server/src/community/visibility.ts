import { publicName } from '@habit/core/community';
import { blocks } from '@habit/db/schema/blocks';
import { comments } from '@habit/db/schema/comments';
import { posts } from '@habit/db/schema/posts';
import { profiles } from '@habit/db/schema/profiles';
import { and, eq, isNull, sql, type Column, type SQL } from 'drizzle-orm';

export const CONTENT = { post: posts, comment: comments };

export type ContentTable = typeof posts | typeof comments;

/** The one test of what a member may see. A block works in both directions. */
export function visibleTo(userId: string, { hidden, authorId }: ContentTable): SQL {
  return sql`not ${hidden} and not (select exists (select from ${blocks}
    where ${blocks.userId} = ${userId} and ${blocks.blockedId} = ${authorId}
       or ${blocks.userId} = ${authorId} and ${blocks.blockedId} = ${userId}))`;
}

/** The one way that a member's name is read for others. */
export function nameOf(memberId: Column): SQL<string | null> {
  const theirs = and(eq(profiles.userId, memberId), isNull(profiles.deletedAt));
  return sql`(select ${profiles.displayName} from ${profiles} where ${theirs})`.mapWith(publicName);
}

export const contentFields = (table: ContentTable) => ({
  id: table.id,
  authorId: table.authorId,
  authorName: nameOf(table.authorId).as('author_name'),
  text: table.text,
  createdAt: table.createdAt,
});
