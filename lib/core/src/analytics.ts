import { addDays, DAY_MS, monthOf, weekdayOf, WEEKDAYS_IN_ORDER, type LocalDate } from './dates';
import type { AreaScore } from './entities/check-in';
import { groupBy } from './group-by';
import { meanScore, scoreChange } from './score';
import type { ScoresByDate } from './streak';

export const RANGE_DAYS = { week: 7, month: 30, year: 365 } as const;
export const MIN_WEEKDAY_SAMPLES = 2;
export const MIN_MONTH_SAMPLES = 4;
export const DRIFT_POINTS = 5;
/** Seven dates can't hold two samples of a weekday, so weekdays are judged on at least this many. */
export const MIN_WEEKDAY_DAYS = 28;

export type Range = keyof typeof RANGE_DAYS;

/** Both dates are included. */
export interface Span {
  from: LocalDate;
  to: LocalDate;
}

export interface DayScore {
  date: LocalDate;
  overallScore: number;
}

export function spanEnding(to: LocalDate, days: number): Span {
  return { from: addDays(to, 1 - days), to };
}

/** The dates of a range that ends today, moved back by its own length `stepsBack` times. */
export function spanOf(range: Range, today: LocalDate, stepsBack = 0): Span {
  return spanEnding(addDays(today, -stepsBack * RANGE_DAYS[range]), RANGE_DAYS[range]);
}

/** Oldest first. A check-in dated after today doesn't count yet. */
export function scoresUntil(scores: ScoresByDate, today: LocalDate): DayScore[] {
  return Object.keys(scores)
    .filter((date) => date <= today)
    .sort()
    .map((date) => ({ date, overallScore: scores[date]! }));
}

export function within<Day extends DayScore>(checkIns: readonly Day[], { from, to }: Span): Day[] {
  return checkIns.filter(({ date }) => date >= from && date <= to);
}

export function averageOf(checkIns: readonly DayScore[]): number | null {
  return meanScore(checkIns.map(({ overallScore }) => overallScore));
}

export interface WeekdayAverage {
  /** 0 is Sunday. */
  weekday: number;
  average: number | null;
  samples: number;
}

/** All seven, from Monday to Sunday. */
export function weekdayAverages(checkIns: readonly DayScore[]): WeekdayAverage[] {
  const groups = groupBy(checkIns, ({ date }) => weekdayOf(date));
  return WEEKDAYS_IN_ORDER.map((weekday) => {
    const days = groups.get(weekday) ?? [];
    return { weekday, average: averageOf(days), samples: days.length };
  });
}

/** Of the weekdays with two samples or more, the one with the lowest average; the earlier of equals. */
export function weakestWeekday(
  checkIns: readonly DayScore[],
): (WeekdayAverage & { average: number }) | undefined {
  return weekdayAverages(checkIns)
    .filter(
      (day): day is WeekdayAverage & { average: number } => day.samples >= MIN_WEEKDAY_SAMPLES,
    )
    .sort((a, b) => a.average - b.average)[0];
}

export interface AreaAverage {
  areaId: string;
  average: number;
  /** The mean of the targets that the check-ins were saved with. */
  target: number;
}

export function areaAverages(checkIns: readonly { scores: readonly AreaScore[] }[]): AreaAverage[] {
  const counted = checkIns.flatMap(({ scores }) => scores).filter(({ counted }) => counted);
  return [...groupBy(counted, ({ areaId }) => areaId)].map(([areaId, scores]) => ({
    areaId,
    average: meanScore(scores.map(({ score }) => score))!,
    target: meanScore(scores.map(({ target }) => target))!,
  }));
}

export interface MonthAverage {
  /** `YYYY-MM` */
  month: string;
  average: number;
  samples: number;
  /** From the last earlier month with enough check-ins; null unless this one has enough too. */
  change: number | null;
  drifted: boolean;
}

/** Every calendar month that has a check-in. Takes them oldest first, and answers so. */
export function monthlyAverages(checkIns: readonly DayScore[]): MonthAverage[] {
  let baseline: number | undefined;
  return [...groupBy(checkIns, ({ date }) => monthOf(date))].map(([month, days]) => {
    const average = averageOf(days)!;
    const enough = days.length >= MIN_MONTH_SAMPLES;
    const change = enough && baseline !== undefined ? scoreChange(average, baseline) : null;
    if (enough) baseline = average;
    const drifted = change !== null && change <= -DRIFT_POINTS;
    return { month, average, samples: days.length, change, drifted };
  });
}

/** For each check-in in the span, the average of the `days` dates that end on it. Takes them oldest first. */
export function movingAverages(
  checkIns: readonly DayScore[],
  span: Span,
  days: number,
): DayScore[] {
  const reached = within(checkIns, { from: addDays(span.from, 1 - days), to: span.to });
  const instants = reached.map(({ date }) => Date.parse(date));
  let first = 0;
  return reached.flatMap(({ date }, last) => {
    while (instants[last]! - instants[first]! >= days * DAY_MS) first++;
    return date < span.from
      ? []
      : { date, overallScore: averageOf(reached.slice(first, last + 1))! };
  });
}

/** The later of equals. Needs one check-in. */
export function extremes(checkIns: readonly DayScore[]): { highest: DayScore; lowest: DayScore } {
  return {
    highest: checkIns.reduce((a, b) => (b.overallScore >= a.overallScore ? b : a)),
    lowest: checkIns.reduce((a, b) => (b.overallScore <= a.overallScore ? b : a)),
  };
}
