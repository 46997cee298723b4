import { index, pgTable } from 'drizzle-orm/pg-core';
import { contentColumns, contentIndexes } from '../community-columns';
import { postColumn } from './posts';

export const comments = pgTable(
  'comments',
  { ...contentColumns(), postId: postColumn() },
  (table) => [
    ...contentIndexes('comments', table),
    index().on(table.postId, table.createdAt, table.id),
  ],
);
