import { date, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** The weeks and months whose automatic reports have been put in `due_reports`. */
export const scheduledPeriods = pgTable(
  'scheduled_periods',
  { period: text('period').notNull(), periodStart: date('period_start').notNull() },
  (table) => [primaryKey({ columns: [table.period, table.periodStart] })],
);
