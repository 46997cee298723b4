import { bigint, boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { stamp } from '../stamp-column';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').unique(),
  emailConfirmed: boolean('email_confirmed').notNull().default(false),
  passwordHash: text('password_hash'),
  createdAt: stamp('created_at').notNull(),
  proExpiresAt: stamp('pro_expires_at'),
  isModerator: boolean('is_moderator').notNull().default(false),
  timezone: text('timezone').notNull().default('UTC'),
  /** The last revision given to one of this user's records. */
  revision: bigint('revision', { mode: 'number' }).notNull().default(0),
  /** Revisions compare only within an epoch. A restore from backup starts a new one. */
  epoch: uuid('epoch').notNull().defaultRandom(),
});
