import {
  areaAverages,
  averageOf,
  MIN_WEEKDAY_DAYS,
  spanEnding,
  within,
  type Span,
} from './analytics';
import { daysBetween, type LocalDate } from './dates';
import type { CheckIn } from './entities/check-in';
import type { TaskCompletion } from './entities/task';
import { groupBy } from './group-by';
import {
  lastDayOf,
  MIN_REPORT_CHECK_INS,
  periodBefore,
  type Period,
  type ReportFigures,
  type ReportPeriod,
} from './report';
import {
  clearContrast,
  triggerPatterns,
  weakDayPattern,
  type Contrast,
  type Pattern,
} from './report-patterns';
import { explainScore, meanScore, scoreChange, sum } from './score';
import { countTriggers } from './trigger-counts';

/** One area, rule or task is named only once it has been answered this often. */
const MIN_ANSWERS = 4;
/** A mild pattern needs this long to stand out. It also takes in the period before. */
const LONG_RUN_DAYS = 91;

export interface ReportSource {
  /** Oldest first. */
  checkIns: Pick<CheckIn, 'date' | 'overallScore' | 'scores' | 'rules' | 'triggerIds'>[];
  completions: Pick<TaskCompletion, 'date' | 'taskId' | 'done'>[];
  /** By id, under their latest names, deleted ones included. */
  names: Record<'areas' | 'rules' | 'tasks' | 'triggers', ReadonlyMap<string, string>>;
  responses: ReadonlyMap<string, string>;
}

export interface AreaFact {
  name: string;
  average: number;
  target: number;
  /** Points of the overall score, per day that the area was scored. */
  earned: number;
  lost: number;
}

export interface Tally {
  kept: number;
  of: number;
}

export interface Keeping extends Tally {
  /** The best kept first. */
  each: (Tally & { name: string })[];
}

export interface ReportFacts {
  period: Period;
  days: number;
  figures: ReportFigures;
  areas: AreaFact[];
  rules: Keeping;
  tasks: Keeping;
  commonestTrigger: { name: string; days: number } | undefined;
  /** What chance can't explain. */
  patterns: {
    change: Contrast | undefined;
    weakDay: (Pattern & { weekday: number }) | undefined;
    triggers: (Pattern & { name: string; response: string })[];
  };
}

/** The dates of a period that have come. */
export function coveredSpan(period: ReportPeriod, today: LocalDate): Span {
  const last = lastDayOf(period);
  return { from: period.periodStart, to: today < last ? today : last };
}

/** Every date that the facts draw on. */
export function sourceSpan(period: ReportPeriod, today: LocalDate): Span {
  return spanEnding(coveredSpan(period, today).to, LONG_RUN_DAYS);
}

/** Whatever hasn't reached the server has no name, and is left out. */
function named<Item extends { id: string }>(
  items: Item[],
  names: ReadonlyMap<string, string>,
): (Item & { name: string })[] {
  return items.flatMap((item) =>
    names.has(item.id) ? { ...item, name: names.get(item.id)! } : [],
  );
}

function areaFacts(
  checkIns: ReportSource['checkIns'],
): (Omit<AreaFact, 'name'> & { id: string })[] {
  const points = groupBy(
    checkIns.flatMap(({ scores }) => explainScore(scores)),
    ({ areaId }) => areaId,
  );
  return areaAverages(checkIns).flatMap(({ areaId, average, target }) => {
    const own = points.get(areaId)!;
    if (own.length < MIN_ANSWERS) return [];
    const perDay = (side: 'earned' | 'lost'): number => meanScore(own.map((day) => day[side]))!;
    return { id: areaId, average, target, earned: perDay('earned'), lost: perDay('lost') };
  });
}

function keeping(
  answers: [id: string, kept: boolean][],
  names: ReadonlyMap<string, string>,
): Keeping {
  const tallies = new Map<string, Tally & { id: string }>();
  for (const [id, wasKept] of answers) {
    const { kept, of } = tallies.get(id) ?? { kept: 0, of: 0 };
    tallies.set(id, { id, kept: kept + Number(wasKept), of: of + 1 });
  }
  const all = [...tallies.values()];
  return {
    kept: sum(all.map(({ kept }) => kept)),
    of: answers.length,
    each: named(all, names)
      .filter(({ of }) => of >= MIN_ANSWERS)
      .sort((a, b) => b.kept / b.of - a.kept / a.of),
  };
}

/** What can be said of a period; nothing if it has too few check-ins. */
export function reportFacts(
  period: ReportPeriod,
  today: LocalDate,
  { checkIns, completions, names, responses }: ReportSource,
): ReportFacts | undefined {
  const span = coveredSpan(period, today);
  const current = within(checkIns, span);
  if (current.length < MIN_REPORT_CHECK_INS) return undefined;

  const previous = within(checkIns, coveredSpan(periodBefore(period), today));
  const comparable = previous.length >= MIN_REPORT_CHECK_INS;
  const average = averageOf(current)!;
  const days = daysBetween(span.from, span.to) + 1;
  const recent = within(checkIns, spanEnding(span.to, Math.max(days, MIN_WEEKDAY_DAYS)));
  const longRun = within(checkIns, sourceSpan(period, today));
  const counts = countTriggers(current);
  const byTrigger = groupBy(
    [...triggerPatterns(recent), ...triggerPatterns(longRun)],
    ({ id }) => id,
  );
  // Only a check-in records the tasks that were not done, so other days would flatter.
  const checkedIn = new Set(current.map(({ date }) => date));
  return {
    period: period.period,
    days,
    figures: {
      until: span.to,
      checkIns: current.length,
      average,
      change: comparable ? scoreChange(average, averageOf(previous)!) : null,
    },
    areas: named(areaFacts(current), names.areas),
    rules: keeping(
      current.flatMap(({ rules }) => rules).map(({ ruleId, kept }) => [ruleId, kept]),
      names.rules,
    ),
    tasks: keeping(
      completions.filter(({ date }) => checkedIn.has(date)).map((row) => [row.taskId, row.done]),
      names.tasks,
    ),
    commonestTrigger: named(
      [...counts].map(([id, days]) => ({ id, days })),
      names.triggers,
    ).sort((a, b) => b.days - a.days)[0],
    patterns: {
      change: comparable ? clearContrast(current, previous) : undefined,
      weakDay: weakDayPattern(recent) ?? weakDayPattern(longRun),
      triggers: named(
        [...byTrigger.values()].map(([first]) => first!),
        names.triggers,
      )
        .filter(({ id }) => counts.has(id))
        .sort((a, b) => a.gap - b.gap)
        .map((pattern) => ({ ...pattern, response: responses.get(pattern.id) ?? '' })),
    },
  };
}
