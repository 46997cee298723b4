import * as z from 'zod';
import { addDays, daysInMonth, monthOf, startOfWeek, type LocalDate } from './dates';
import { id, localDate, stamp } from './fields';

export const PERIODS = ['week', 'month'] as const;
export const MIN_REPORT_CHECK_INS = 4;
export const MAX_FOCUS_ITEMS = 3;

export type Period = (typeof PERIODS)[number];

/** A calendar week, Monday to Sunday, or a calendar month. */
export interface ReportPeriod {
  period: Period;
  periodStart: LocalDate;
}

export function periodOf(period: Period, date: LocalDate): ReportPeriod {
  return { period, periodStart: period === 'week' ? startOfWeek(date) : `${monthOf(date)}-01` };
}

export function lastDayOf({ period, periodStart }: ReportPeriod): LocalDate {
  return addDays(periodStart, (period === 'week' ? 7 : daysInMonth(periodStart)) - 1);
}

export function periodBefore({ period, periodStart }: ReportPeriod): ReportPeriod {
  return periodOf(period, addDays(periodStart, -1));
}

/** The first date on which the period's last day can no longer be edited. */
export function closingDate(period: ReportPeriod): LocalDate {
  return addDays(lastDayOf(period), 2);
}

export function lastClosedPeriod(period: Period, today: LocalDate): ReportPeriod {
  return periodBefore(periodOf(period, addDays(today, -1)));
}

/** Those for which a report can be asked: the current one and the one before. */
export function recentPeriods(period: Period, today: LocalDate): [ReportPeriod, ReportPeriod] {
  const current = periodOf(period, today);
  return [current, periodBefore(current)];
}

export function isSamePeriod(a: ReportPeriod, b: ReportPeriod): boolean {
  return a.period === b.period && a.periodStart === b.periodStart;
}

const figures = z.object({
  until: localDate.describe('The last date covered'),
  checkIns: z.number(),
  average: z.number(),
  change: z.number().nullable().describe('From the period before, if that has enough check-ins'),
});

export const reportSchema = z.object({
  id,
  period: z.enum(PERIODS),
  periodStart: localDate,
  status: z.enum(['pending', 'ready', 'failed']),
  final: z.boolean().describe('False if asked for before the period closed; it is then replaced'),
  summary: z.string(),
  strengths: z.array(z.string()),
  weakSpots: z.array(z.string()),
  focus: z.array(z.string()),
  figures: figures.nullable().describe('Null until it has been written'),
  model: z.string().nullable().describe('The model that wrote it; null for the built-in writer'),
  createdAt: stamp,
});

export type Report = z.output<typeof reportSchema>;
export type ReportFigures = z.output<typeof figures>;
export type ReportText = Pick<Report, 'summary' | 'strengths' | 'weakSpots' | 'focus'>;
