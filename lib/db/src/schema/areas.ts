import { boolean, doublePrecision, integer, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { syncedColumns, syncedKeys } from '../columns';
import { stamp } from '../stamp-column';

export const areas = pgTable(
  'areas',
  {
    ...syncedColumns(),
    name: text('name').notNull(),
    emoji: text('emoji').notNull(),
    isDefault: boolean('is_default').notNull(),
    target: smallint('target').notNull(),
    weight: doublePrecision('weight').notNull(),
    order: integer('order').notNull(),
    orderedAt: stamp('ordered_at').notNull(),
    archived: boolean('archived').notNull(),
    archivedOverLimit: boolean('archived_over_limit').notNull(),
  },
  syncedKeys,
);
