import { addDays, daysBetween, type LocalDate } from '@habit/core';
import { type DayScore, type Range, type Span } from '@habit/core/analytics';

export const CHART_HEIGHT = 190;
export const LABEL_SIZE = 11;
/** The margins hold the labels. */
export const PLOT = { left: 28, top: 22, bottom: CHART_HEIGHT - 26 };
/** The room for the widest date label of each range. Labels keep their size when text grows. */
export const LABEL_WIDTH: Record<Range, number> = { week: 30, month: 50, year: 34 };
const SHORTEST_AXIS_DAYS = 6;
const MONTH_NAMES_FROM_DAYS = 90;

export interface Point extends DayScore {
  /** Days since the span's first date. */
  day: number;
  x: number;
  y: number;
}

export interface Frame {
  range: Range;
  span: Span;
  width: number;
}

const toTenth = (value: number): number => Math.round(value * 10) / 10;

export function yOf(score: number): number {
  return toTenth(PLOT.bottom - (score / 100) * (PLOT.bottom - PLOT.top));
}

/** A year's axis starts at the member's first check-in. While it is short, it is labelled as a month's is. */
export function fromFirstCheckIn(frame: Frame, first: LocalDate): Frame {
  const { range, span } = frame;
  if (range !== 'year' || first <= span.from) return frame;
  const days = Math.max(daysBetween(first, span.to), SHORTEST_AXIS_DAYS);
  return {
    ...frame,
    range: days < MONTH_NAMES_FROM_DAYS ? 'month' : 'year',
    span: { ...span, from: addDays(span.to, -days) },
  };
}

function xOf(day: number, { range, span, width }: Frame): number {
  const inset = range === 'week' ? LABEL_WIDTH.week / 2 : 4;
  const left = PLOT.left + inset;
  return toTenth(left + (day / daysBetween(span.from, span.to)) * (width - inset - left));
}

export function pointsOf(checkIns: readonly DayScore[], frame: Frame): Point[] {
  return checkIns.map(({ date, overallScore }) => {
    const day = daysBetween(frame.span.from, date);
    return { date, overallScore, day, x: xOf(day, frame), y: yOf(overallScore) };
  });
}

/** Joins points at most `reach` days apart. Round caps show a point that stands alone. */
export function linePath(points: readonly Point[], reach = 1): string {
  return points
    .map(({ day, x, y }, index) =>
      day - (points[index - 1]?.day ?? -Infinity) <= reach ? `L${x} ${y}` : `M${x} ${y}h.01`,
    )
    .join('');
}

/** All the dots as one path, to be stroked with round caps. */
export function dotsPath(points: readonly Point[]): string {
  return linePath(points, 0);
}

/** Each day of a week, each seventh of a month, the first of each month of a year; latest first. */
function datesToLabel({ range, span }: Frame): LocalDate[] {
  const dates: LocalDate[] = [];
  const settle = (date: LocalDate): LocalDate =>
    range === 'year' ? `${date.slice(0, 8)}01` : date;
  const step = range === 'month' ? -7 : -1;
  const last = range === 'month' ? addDays(span.to, -4) : span.to;
  for (let date = settle(last); date >= span.from; date = settle(addDays(date, step)))
    dates.push(date);
  return dates;
}

/** As many evenly spaced date labels as fit without touching each other or the edge. */
export function ticksOf(frame: Frame): { date: LocalDate; x: number }[] {
  const room = LABEL_WIDTH[frame.range];
  const ticks = datesToLabel(frame)
    .map((date) => ({ date, x: xOf(daysBetween(frame.span.from, date), frame) }))
    .filter(({ x }) => x >= room / 2 && x <= frame.width - room / 2);
  const closest = Math.min(...ticks.slice(1).map(({ x }, index) => ticks[index]!.x - x));
  const every = Math.max(1, Math.ceil(room / closest));
  return ticks.filter((_, index) => index % every === 0);
}
