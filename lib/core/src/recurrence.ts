import { addDays, daysInMonth, weekdayOf, WEEKDAYS_IN_ORDER, type LocalDate } from './dates';
import { isLive } from './entities/synced';
import type { Task } from './entities/task';

/** No schedule leaves more days than this from one due date to the next. */
export const LONGEST_GAP_DAYS = 31;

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

/** A weekly schedule's days, Monday first and each once. */
export function weekdaysOf({
  weekday,
  moreWeekdays,
}: Pick<Schedule, 'weekday' | 'moreWeekdays'>): number[] {
  return WEEKDAYS_IN_ORDER.filter((day) => day === weekday || moreWeekdays.includes(day));
}

/** The first `count` due dates on or after `from`. */
export function nextDueDates(schedule: Schedule, from: LocalDate, count: number): LocalDate[] {
  const first = from > schedule.startDate ? from : schedule.startDate;
  const dates: LocalDate[] = [];
  for (let day = 0; day < count * LONGEST_GAP_DAYS && dates.length < count; day++) {
    const date = addDays(first, day);
    if (isScheduledOn(schedule, date)) dates.push(date);
  }
  return dates;
}
