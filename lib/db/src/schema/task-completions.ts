import { boolean, date, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { syncedColumns, syncedKeys } from '../columns';

export const taskCompletions = pgTable(
  'task_completions',
  {
    ...syncedColumns(),
    id: text('id').notNull(),
    date: date('date').notNull(),
    taskId: uuid('task_id').notNull(),
    done: boolean('done').notNull(),
  },
  syncedKeys,
);
