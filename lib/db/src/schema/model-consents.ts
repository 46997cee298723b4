import { pgTable, text } from 'drizzle-orm/pg-core';
import { owner } from '../columns';
import { stamp } from '../stamp-column';

export const modelConsents = pgTable('model_consents', {
  userId: owner().primaryKey(),
  /** A hash of the model's address and name. Agreeing to one is not agreeing to the next. */
  recipient: text('recipient').notNull(),
  createdAt: stamp('created_at').notNull(),
});
