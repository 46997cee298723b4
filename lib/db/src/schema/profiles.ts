import { boolean, pgTable, text } from 'drizzle-orm/pg-core';
import { syncedColumns, syncedKeys } from '../columns';

export const profiles = pgTable(
  'profiles',
  {
    ...syncedColumns(),
    id: text('id').notNull(),
    displayName: text('display_name').notNull(),
    reminderTime: text('reminder_time').notNull(),
    remindersOn: boolean('reminders_on').notNull(),
  },
  syncedKeys,
);
