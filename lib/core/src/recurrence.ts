import { daysInMonth, weekdayOf, type LocalDate } from './dates';
import { isLive } from './entities/synced';
import type { Task } from './entities/task';

export type Schedule = Pick<
  Task,
  'recurrence' | 'weekday' | 'moreWeekdays' | 'monthDay' | 'startDate'
>;

export function isScheduledOn(schedule: Schedule, date: LocalDate): boolean {
  if (date < schedule.startDate) return false;
  switch (schedule.recurrence) {
    case 'daily':
      return true;
    case 'weekly':
      return [schedule.weekday, ...schedule.moreWeekdays].includes(weekdayOf(date));
    case 'monthly':
      return Number(date.slice(8)) === Math.min(schedule.monthDay ?? 0, daysInMonth(date));
  }
}

export function isTaskDue(task: Task, date: LocalDate): boolean {
  return isLive(task) && task.active && isScheduledOn(task, date);
}
