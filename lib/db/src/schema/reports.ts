import type { Period, Report, ReportFigures } from '@habit/core/report';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { owner } from '../columns';
import { stamp } from '../stamp-column';

export const reports = pgTable(
  'reports',
  {
    userId: owner(),
    id: uuid('id').notNull().defaultRandom(),
    period: text('period').$type<Period>().notNull(),
    periodStart: date('period_start').notNull(),
    status: text('status').$type<Report['status']>().notNull(),
    final: boolean('final').notNull(),
    summary: text('summary').notNull().default(''),
    strengths: text('strengths').array().notNull().default([]),
    weakSpots: text('weak_spots').array().notNull().default([]),
    focus: text('focus').array().notNull().default([]),
    figures: jsonb('figures').$type<ReportFigures>(),
    model: text('model'),
    createdAt: stamp('created_at').notNull(),
    /** While pending, when a server may take it: at once, or when another's claim runs out. */
    runAt: stamp('run_at').notNull(),
    /** Names the run whose result counts. */
    claim: uuid('claim'),
    attempts: smallint('attempts').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    unique().on(table.userId, table.periodStart, table.period),
    index()
      .on(table.runAt)
      .where(sql`${table.status} = 'pending'`),
  ],
);
