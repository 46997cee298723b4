import * as z from 'zod';
import type { LocalDate } from '../dates';
import { id, listOf, localDate, text, wholeNumber } from '../fields';
import { problem } from '../problems';
import { synced } from './synced';

export const RECURRENCES = ['daily', 'weekly', 'monthly'] as const;

const weekday = wholeNumber(0, 6);

export const taskSchema = synced
  .extend({
    title: text(80),
    recurrence: z.enum(RECURRENCES),
    weekday: weekday.nullable().default(null),
    moreWeekdays: listOf(weekday, 6).default([]),
    monthDay: wholeNumber(1, 31).nullable().default(null),
    areaId: id.nullable().default(null),
    startDate: localDate,
    active: z.boolean().default(true),
  })
  .refine((task) => task.recurrence !== 'weekly' || task.weekday !== null, {
    ...problem('weekday'),
    path: ['weekday'],
  })
  .refine((task) => task.recurrence !== 'monthly' || task.monthDay !== null, {
    ...problem('required'),
    path: ['monthDay'],
  });

export type Task = z.output<typeof taskSchema>;

export function taskCompletionId(date: LocalDate, taskId: string): string {
  return `${date}_${taskId}`;
}

export const taskCompletionSchema = synced
  .extend({ id: z.string().toLowerCase(), date: localDate, taskId: id, done: z.boolean() })
  .refine((row) => row.id === taskCompletionId(row.date, row.taskId), {
    ...problem('idMismatch'),
    path: ['id'],
  });

export type TaskCompletion = z.output<typeof taskCompletionSchema>;
