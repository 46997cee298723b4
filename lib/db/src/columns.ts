import {
  bigint,
  boolean,
  index,
  primaryKey,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { users } from './schema/users';
import { stamp } from './stamp-column';

/** A reference to the user whose row this is. The row goes when the account does. */
export const owner = (name = 'user_id') =>
  uuid(name)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const syncedColumns = () => ({
  userId: owner(),
  id: uuid('id').notNull(),
  revision: bigint('revision', { mode: 'number' }).notNull(),
  updatedAt: stamp('updated_at').notNull(),
  createdAt: stamp('created_at').notNull(),
  deletedAt: stamp('deleted_at'),
  restoredAt: stamp('restored_at'),
  provisional: boolean('provisional').notNull(),
});

export function syncedKeys(
  table: Record<'userId' | 'id' | 'revision', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    index().on(table.userId, table.revision),
  ];
}
