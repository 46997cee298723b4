import { RECURRENCES } from '@habit/core';
import { boolean, date, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { syncedColumns, syncedKeys } from '../columns';

export const tasks = pgTable(
  'tasks',
  {
    ...syncedColumns(),
    title: text('title').notNull(),
    recurrence: text('recurrence', { enum: RECURRENCES }).notNull(),
    weekday: smallint('weekday'),
    moreWeekdays: smallint('more_weekdays').array().notNull(),
    monthDay: smallint('month_day'),
    areaId: uuid('area_id'),
    startDate: date('start_date').notNull(),
    active: boolean('active').notNull(),
  },
  syncedKeys,
);
