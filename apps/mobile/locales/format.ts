import { addDays, formatDate, type LocalDate } from '@habit/core';
import { t } from 'i18next';
import type { common } from './en/common';

export function dateText(date: LocalDate, style: keyof typeof common.dates): string {
  return formatDate(date, t(`dates.${style}`));
}

/** "Today", "Yesterday", or the date, with its year if that isn't this one. */
export function dayText(date: LocalDate, today: LocalDate): string {
  if (date === today) return t('today');
  if (date === addDays(today, -1)) return t('yesterday');
  return dateText(date, date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'full');
}

export function scoreText(score: number | null | undefined): string {
  return score?.toFixed(1) ?? t('none');
}

export function changeText(change: number): string {
  return `${change < 0 ? '−' : '+'}${scoreText(Math.abs(change))}`;
}
