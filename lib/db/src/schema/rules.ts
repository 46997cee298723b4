import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { syncedColumns, syncedKeys } from '../columns';

export const rules = pgTable(
  'rules',
  {
    ...syncedColumns(),
    text: text('text').notNull(),
    active: boolean('active').notNull(),
    archivedOverLimit: boolean('archived_over_limit').notNull(),
  },
  syncedKeys,
);
