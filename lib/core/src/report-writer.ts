import { MAX_FOCUS_ITEMS, type ReportText } from './report';
import type { AreaFact, Keeping, ReportFacts, Tally } from './report-facts';
import type { Contrast } from './report-patterns';

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const WELL_KEPT = 0.8;
const POORLY_KEPT = 0.6;
const MAX_NAMED = 2;

/** One thing worth saying, and what to do about it. */
interface Finding {
  strength?: string;
  weakSpot?: string;
  focus?: string;
}

function points(value: number): string {
  return Math.abs(value).toFixed(1);
}

function against({ average, othersAverage }: Contrast): string {
  return `${points(average)}, against ${points(othersAverage)}`;
}

function summary({ period, days, figures, rules, tasks, commonestTrigger }: ReportFacts): string {
  const { checkIns, average, change } = figures;
  const direction = change && `${points(change)} ${change > 0 ? 'above' : 'below'}`;
  const comparison = change === null ? '' : `, ${direction || 'level with'} the ${period} before`;
  return [
    `You checked in on ${checkIns} of ${days} days and averaged ${points(average)}${comparison}.`,
    rules.of > 0 && `You kept your rules ${rules.kept} of ${rules.of} times.`,
    tasks.of > 0 && `You did ${tasks.kept} of ${tasks.of} due tasks.`,
    commonestTrigger &&
      `“${commonestTrigger.name}” came up in ${commonestTrigger.days} of ${checkIns} check-ins.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function changeFinding({ period, patterns: { change } }: ReportFacts): Finding {
  if (!change) return {};
  const detail = `you averaged ${against(change)} the ${period} before.`;
  return change.gap > 0
    ? { strength: `A clear rise: ${detail}` }
    : { weakSpot: `A clear drop: ${detail}` };
}

function triggerFindings({ patterns }: ReportFacts): Finding[] {
  return patterns.triggers.slice(0, MAX_NAMED).map((trigger) => {
    const { name, over, days, gap, response } = trigger;
    const claim = `Over ${over} days, the ${days} with “${name}” averaged ${against(trigger)} without it.`;
    if (gap > 0) return { strength: claim };
    const step = response ? `Your prepared response: ${response}` : 'Prepare a response to it.';
    return {
      weakSpot: claim,
      focus: `Head off “${name}”, whose days score ${points(gap)} lower. ${step}`,
    };
  });
}

function weakDayFinding({ patterns: { weakDay } }: ReportFacts): Finding {
  if (!weakDay) return {};
  const day = WEEKDAYS[weakDay.weekday];
  return {
    weakSpot: `${day} is your weakest day: over ${weakDay.over} days it averaged ${against(weakDay)} for the others.`,
    focus: `Plan next ${day} the evening before; it runs ${points(weakDay.gap)} points below your other days.`,
  };
}

/** Names every area that shares the lead, so that a tie crowns none of them. */
function leaders(
  areas: AreaFact[],
  side: 'earned' | 'lost',
): { first: AreaFact; claim: string } | undefined {
  const most = Math.max(...areas.map((area) => area[side]));
  const level = areas.filter((area) => area[side] === most);
  if (!level[0] || most === 0) return undefined;
  const who =
    level.length > MAX_NAMED
      ? `${level.length} areas`
      : level.map(({ name }) => name).join(' and ');
  const each = level.length > 1 ? ' each' : '';
  return {
    first: level[0],
    claim: `${who} ${side} the most points: ${points(most)} a day${each}.`,
  };
}

function areaFinding({ areas }: ReportFacts): Finding {
  const strength = leaders(areas, 'earned')?.claim;
  const worst = leaders(areas, 'lost');
  if (!worst) return { strength };
  const { name, target, average, lost } = worst.first;
  return {
    strength,
    weakSpot: worst.claim,
    focus: `Reach ${target} in ${name} every day. It averaged ${points(average)}, and the misses cost ${points(lost)} points a day.`,
  };
}

function keepingFinding({ each }: Keeping, verb: string, past: string): Finding {
  const claim = ({ name, kept, of }: Tally & { name: string }): string =>
    `You ${past} “${name}” on ${kept} of ${of} days.`;
  const best = each.find(({ kept, of }) => kept / of >= WELL_KEPT);
  const worst = each.filter(({ kept, of }) => kept / of < POORLY_KEPT).at(-1);
  const advice = ({ name, kept, of }: Tally & { name: string }): string =>
    kept === 0
      ? `${verb} “${name}” once to get started, or make it smaller: it was missed on ${of === 1 ? 'its 1 day' : `all ${of} days`}.`
      : `${verb} “${name}” more often than ${kept} ${kept === 1 ? 'day' : 'days'} in ${of}, or make it smaller.`;
  return {
    strength: best && claim(best),
    weakSpot: worst && claim(worst),
    focus: worst && advice(worst),
  };
}

/** The built-in writer. Every sentence carries the number that it rests on. */
export function writeReport(facts: ReportFacts): ReportText {
  const findings = [
    changeFinding(facts),
    ...triggerFindings(facts),
    areaFinding(facts),
    weakDayFinding(facts),
    keepingFinding(facts.rules, 'Keep', 'kept'),
    keepingFinding(facts.tasks, 'Do', 'did'),
  ];
  const all = (part: keyof Finding): string[] => findings.flatMap((finding) => finding[part] ?? []);
  const focus = all('focus').slice(0, MAX_FOCUS_ITEMS);
  return {
    summary: summary(facts),
    strengths: all('strength'),
    weakSpots: all('weakSpot'),
    focus: focus.length > 0 ? focus : [`Hold your average of ${points(facts.figures.average)}.`],
  };
}
