import { index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { owner } from '../columns';
import { stamp } from '../stamp-column';
import { postColumn } from './posts';

export const likes = pgTable(
  'likes',
  { postId: postColumn(), userId: owner(), createdAt: stamp('created_at').notNull() },
  (table) => [primaryKey({ columns: [table.postId, table.userId] }), index().on(table.userId)],
);
