import { pgTable, text } from 'drizzle-orm/pg-core';
import { syncedColumns, syncedKeys } from '../columns';

export const triggers = pgTable(
  'triggers',
  {
    ...syncedColumns(),
    name: text('name').notNull(),
    response: text('response').notNull(),
  },
  syncedKeys,
);
