import { customType, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { owner } from '../columns';
import { stamp } from '../stamp-column';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** Vision images. A goal names its own in `imagePath`. */
export const images = pgTable(
  'images',
  {
    userId: owner(),
    id: uuid('id').notNull(),
    createdAt: stamp('created_at').notNull(),
    jpeg: bytes('jpeg').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
