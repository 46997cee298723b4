import type { AreaScore, RuleResult } from '@habit/core';
import { date, doublePrecision, jsonb, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { syncedColumns } from './columns';

/** Scores and rule results live in the row, as they are only ever written and read with it. */
export const checkInColumns = () => ({
  ...syncedColumns(),
  id: text('id').notNull(),
  date: date('date').notNull(),
  mood: smallint('mood').notNull(),
  wins: text('wins').array().notNull(),
  mistakes: text('mistakes').array().notNull(),
  triggerIds: uuid('trigger_ids').array().notNull(),
  scores: jsonb('scores').$type<AreaScore[]>().notNull(),
  rules: jsonb('rules').$type<RuleResult[]>().notNull(),
  overallScore: doublePrecision('overall_score').notNull(),
  version: text('version').notNull(),
});
