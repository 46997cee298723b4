import { pgTable } from 'drizzle-orm/pg-core';
import { checkInColumns } from '../check-in-columns';
import { syncedKeys } from '../columns';

export const replacedCheckIns = pgTable('replaced_check_ins', checkInColumns(), syncedKeys);
