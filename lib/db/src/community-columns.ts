import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  text,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { owner } from './columns';
import { stamp } from './stamp-column';

/** What posts and comments share. */
export const contentColumns = () => ({
  id: uuid('id').primaryKey().defaultRandom(),
  authorId: owner('author_id'),
  text: text('text').notNull(),
  hidden: boolean('hidden').notNull().default(false),
  /** Waiting for a moderator. */
  reported: boolean('reported').notNull().default(false),
  createdAt: stamp('created_at').notNull(),
});

export function contentIndexes(
  name: string,
  table: Record<'id' | 'authorId' | 'createdAt', ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    index().on(table.authorId),
    index(`${name}_waiting`)
      .on(table.createdAt, table.id)
      .where(sql`reported`),
    index(`${name}_hidden`)
      .on(table.createdAt, table.id)
      .where(sql`hidden and not reported`),
  ];
}
