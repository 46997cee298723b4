import { addDays, formatDate, weekdaysOf, type LocalDate } from '@habit/core';
import type { Repeat } from '@habit/core/task-form';
import { t } from 'i18next';
import { dateText, dayText } from '@/locales/format';

const A_SUNDAY = '2023-01-01';
const WORKDAYS = '1,2,3,4,5';
const SHORTEST_MONTH = 28;

export function weekdayText(weekday: number, length: 'short' | 'long'): string {
  const date = addDays(A_SUNDAY, weekday);
  return length === 'short' ? dateText(date, 'weekday') : formatDate(date, t('tasks:longWeekday'));
}

function weeklyText(weekdays: number[]): string {
  if (weekdays.length === 7) return t('tasks:schedule.daily');
  if (weekdays.join() === WORKDAYS) return t('tasks:schedule.workdays');
  const names = weekdays.map((day) => weekdayText(day, weekdays.length > 3 ? 'short' : 'long'));
  // Hermes has no Intl.ListFormat.
  const last = names.pop()!;
  const first = names.join(t('tasks:schedule.separator'));
  return t('tasks:schedule.weekly', {
    days: first ? t('tasks:schedule.pair', { first, last }) : last,
  });
}

function monthlyText(day: number): string {
  return t(`tasks:schedule.${day > SHORTEST_MONTH ? 'monthlyOrLast' : 'monthly'}`, { day });
}

export function scheduleText(repeat: Repeat): string {
  switch (repeat.recurrence) {
    case 'daily':
      return t('tasks:schedule.daily');
    case 'weekly':
      return weeklyText(weekdaysOf(repeat));
    case 'monthly':
      return monthlyText(repeat.monthDay!);
  }
}

export function comingDayText(date: LocalDate, today: LocalDate): string {
  return date === addDays(today, 1) ? t('tasks:tomorrow') : dayText(date, today);
}
