import type { Period } from '@habit/core/report';
import { date, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { owner } from '../columns';
import { stamp } from '../stamp-column';

/** Automatic reports that wait for their period to close in the member's time zone. */
export const dueReports = pgTable(
  'due_reports',
  {
    userId: owner(),
    period: text('period').$type<Period>().notNull(),
    periodStart: date('period_start').notNull(),
    dueAt: stamp('due_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.period, table.periodStart] }),
    index().on(table.dueAt),
  ],
);
