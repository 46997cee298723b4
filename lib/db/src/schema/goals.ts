import { GOAL_STATUSES } from '@habit/core';
import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { syncedColumns, syncedKeys } from '../columns';
import { stamp } from '../stamp-column';

export const goals = pgTable(
  'goals',
  {
    ...syncedColumns(),
    title: text('title').notNull(),
    why: text('why').notNull(),
    imagePath: text('image_path'),
    pinned: boolean('pinned').notNull(),
    status: text('status', { enum: GOAL_STATUSES }).notNull(),
    completedAt: stamp('completed_at'),
  },
  syncedKeys,
);
