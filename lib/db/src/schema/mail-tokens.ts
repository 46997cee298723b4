import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { stamp } from '../stamp-column';
import { users } from './users';

/** One row per mailed link with its code. */
export const mailTokens = pgTable(
  'mail_tokens',
  {
    tokenHash: text('token_hash').primaryKey(),
    codeHash: text('code_hash').notNull(),
    codeTries: integer('code_tries').notNull().default(0),
    email: text('email').notNull(),
    /** The account that asked to have this address. Null for a mail that only signs in. */
    userId: uuid('user_id').references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: stamp('expires_at').notNull(),
  },
  (table) => [index().on(table.email), index().on(table.userId), index().on(table.expiresAt)],
);
