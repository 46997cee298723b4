import { averageOf, weakestWeekday, type DayScore } from './analytics';
import { chanceOfGap, chanceOfOrder } from './chance';
import { weekdayOf, WEEKDAYS_IN_ORDER } from './dates';
import { scoreChange } from './score';
import { countTriggers } from './trigger-counts';

const MIN_GROUP_DAYS = 3;
const MIN_GAP_POINTS = 5;
const MAX_CHANCE_OF_GAP = 0.0005;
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

function contrastOf<Day extends DayScore>(
  checkIns: readonly Day[],
  belongs: (day: Day) => boolean,
  tries: number,
): Contrast | undefined {
  const others = checkIns.filter((day) => !belongs(day));
  return clearContrast(checkIns.filter(belongs), others, tries);
}

export function weakDayPattern(
  checkIns: readonly DayScore[],
): (Contrast & { weekday: number }) | undefined {
  const weekday = weakestWeekday(checkIns)?.weekday;
  if (weekday === undefined) return undefined;
  const onThatDay = ({ date }: DayScore): boolean => weekdayOf(date) === weekday;
  const contrast = contrastOf(checkIns, onThatDay, WEEKDAYS_IN_ORDER.length);
  return contrast && { ...contrast, weekday };
}

/** The triggers whose days clearly differed, the most harmful first. */
export function triggerPatterns(
  checkIns: readonly (DayScore & { triggerIds: string[] })[],
): (Contrast & { id: string })[] {
  const frequent = [...countTriggers(checkIns)].filter(([, days]) => days >= MIN_GROUP_DAYS);
  return frequent
    .flatMap(([id]) => {
      const contrast = contrastOf(checkIns, (day) => day.triggerIds.includes(id), frequent.length);
      return contrast ? [{ ...contrast, id }] : [];
    })
    .sort((a, b) => a.gap - b.gap);
}
