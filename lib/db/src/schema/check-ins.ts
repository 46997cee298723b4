import { pgTable, text } from 'drizzle-orm/pg-core';
import { checkInColumns } from '../check-in-columns';
import { syncedKeys } from '../columns';

export const checkIns = pgTable(
  'check_ins',
  { ...checkInColumns(), seenVersions: text('seen_versions').array().notNull() },
  syncedKeys,
);
