import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { stamp } from '../stamp-column';
import { users } from './users';

export const rateLimits = pgTable(
  'rate_limits',
  {
    key: text('key').primaryKey(),
    userId: uuid('user_id').references(() => users.id, { onDelete: 'cascade' }),
    used: integer('used').notNull(),
    resetsAt: stamp('resets_at').notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.resetsAt)],
);
