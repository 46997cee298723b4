import { TARGET_TYPES } from '@habit/core/community';
import { boolean, index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../columns';
import { stamp } from '../stamp-column';
import { comments } from './comments';
import { postColumn } from './posts';

/** A member's report of a post or a comment. */
export const flags = pgTable(
  'flags',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    targetType: text('target_type', { enum: TARGET_TYPES }).notNull(),
    targetId: uuid('target_id').notNull(),
    reporterId: owner('reporter_id'),
    reason: text('reason').notNull(),
    /** A moderator has decided on it, so it no longer counts towards hiding. */
    reviewed: boolean('reviewed').notNull().default(false),
    createdAt: stamp('created_at').notNull(),
    // These two make a report go with what it is about.
    postId: postColumn(),
    commentId: uuid('comment_id').references(() => comments.id, { onDelete: 'cascade' }),
  },
  (table) => [
    unique().on(table.targetId, table.targetType, table.reporterId),
    index().on(table.reporterId),
    index().on(table.postId),
    index().on(table.commentId),
  ],
);
