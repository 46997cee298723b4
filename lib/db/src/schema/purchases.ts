import type { PlanId } from '@habit/core/plans';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { owner } from '../columns';
import { stamp } from '../stamp-column';

/** One row per receipt taken. The key ties a receipt to one account. */
export const purchases = pgTable(
  'purchases',
  {
    transactionId: text('transaction_id').primaryKey(),
    userId: owner(),
    planId: text('plan_id').$type<PlanId>().notNull(),
    expiresAt: stamp('expires_at').notNull(),
    createdAt: stamp('created_at').notNull(),
  },
  (table) => [index().on(table.userId)],
);
