import { POST_TYPES } from '@habit/core/community';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { contentColumns, contentIndexes } from '../community-columns';

export const posts = pgTable(
  'posts',
  {
    ...contentColumns(),
    type: text('type', { enum: POST_TYPES }).notNull(),
    likeCount: integer('like_count').notNull().default(0),
    /** Of comments that are not hidden. */
    commentCount: integer('comment_count').notNull().default(0),
  },
  (table) => [
    ...contentIndexes('posts', table),
    index('posts_feed')
      .on(table.createdAt, table.id)
      .where(sql`not hidden`),
  ],
);

/** A reference to the post that a row goes with. */
export const postColumn = () =>
  uuid('post_id')
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });
