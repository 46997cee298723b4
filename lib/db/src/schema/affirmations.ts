import { boolean, date, pgTable, text } from 'drizzle-orm/pg-core';
import { syncedColumns, syncedKeys } from '../columns';

export const affirmations = pgTable(
  'affirmations',
  {
    ...syncedColumns(),
    text: text('text').notNull(),
    active: boolean('active').notNull(),
    lastShown: date('last_shown'),
  },
  syncedKeys,
);
