import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../columns';
import { stamp } from '../stamp-column';
import { users } from './users';

export const blocks = pgTable(
  'blocks',
  {
    userId: owner(),
    blockedId: uuid('blocked_id')
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: stamp('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index().on(table.blockedId),
  ],
);
