import { averageOf, weakestWeekday, type DayScore } from './analytics';
import { chanceOfGap, chanceOfOrder } from './chance';
import { daysBetween, weekdayOf, WEEKDAYS_IN_ORDER } from './dates';
import { scoreChange } from './score';
import { countTriggers } from './trigger-counts';

const MIN_GROUP_DAYS = 3;
const MIN_GAP_POINTS = 5;
/** Strict, as each report looks for three kinds of pattern, over two spans. */
const MAX_CHANCE_OF_GAP = 0.0001;
/** A few terrible days that happen to fall together fool the test on scores, but not the one on ranks. */
const MAX_CHANCE_OF_ORDER = 0.02;

/** How some days differed from the others. */
export interface Contrast {
  days: number;
  average: number;
  othersAverage: number;
  gap: number;
}

/** The contrast, if it is too large for chance given that it is one of `tries` looked at. */
export function clearContrast(
  days: readonly DayScore[],
  others: readonly DayScore[],
  tries = 1,
): Contrast | undefined {
  if (Math.min(days.length, others.length) < MIN_GROUP_DAYS) return undefined;
  const average = averageOf(days)!;
  const othersAverage = averageOf(others)!;
  const gap = scoreChange(average, othersAverage);
  const scores = (group: readonly DayScore[]): number[] => group.map((day) => day.overallScore);
  const clear =
    Math.abs(gap) >= MIN_GAP_POINTS &&
    chanceOfGap(scores(days), scores(others)) * tries <= MAX_CHANCE_OF_GAP &&
    chanceOfOrder(scores(days), scores(others)) * tries <= MAX_CHANCE_OF_ORDER;
  return clear ? { days: days.length, average, othersAverage, gap } : undefined;
}

/** A contrast within a run of check-ins, which spans `over` dates. */
export interface Pattern extends Contrast {
  over: number;
}

/** Takes the check-ins oldest first. */
function patternOf<Day extends DayScore>(
  checkIns: readonly Day[],
  belongs: (day: Day) => boolean,
  tries: number,
): Pattern | undefined {
  const others = checkIns.filter((day) => !belongs(day));
  const contrast = clearContrast(checkIns.filter(belongs), others, tries);
  return (
    contrast && { ...contrast, over: daysBetween(checkIns[0]!.date, checkIns.at(-1)!.date) + 1 }
  );
}

export function weakDayPattern(
  checkIns: readonly DayScore[],
): (Pattern & { weekday: number }) | undefined {
  const weekday = weakestWeekday(checkIns)?.weekday;
  if (weekday === undefined) return undefined;
  const onThatDay = ({ date }: DayScore): boolean => weekdayOf(date) === weekday;
  const pattern = patternOf(checkIns, onThatDay, WEEKDAYS_IN_ORDER.length);
  return pattern && { ...pattern, weekday };
}

/** The triggers whose days clearly differed. */
export function triggerPatterns(
  checkIns: readonly (DayScore & { triggerIds: string[] })[],
): (Pattern & { id: string })[] {
  const frequent = [...countTriggers(checkIns)].filter(([, days]) => days >= MIN_GROUP_DAYS);
  const days = checkIns.map((day) => ({ ...day, marked: new Set(day.triggerIds) }));
  return frequent.flatMap(([id]) => {
    const pattern = patternOf(days, ({ marked }) => marked.has(id), frequent.length);
    return pattern ? [{ ...pattern, id }] : [];
  });
}
