import { pgTable, uuid } from 'drizzle-orm/pg-core';

/** Tells a deleted account, whose devices are cleared, from one that a restored backup lacks. */
export const deletedAccounts = pgTable('deleted_accounts', { id: uuid('id').primaryKey() });
