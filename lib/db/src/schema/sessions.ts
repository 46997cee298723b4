import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../columns';
import { stamp } from '../stamp-column';

/** One row per sign-in. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey(),
    userId: owner(),
    tokenHash: text('token_hash').notNull(),
    replacedTokenHash: text('replaced_token_hash'),
    expiresAt: stamp('expires_at').notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
