import { describe, expect, test } from 'vitest';
import { chanceOfGap } from './chance';
import { lastDates, weekdayOf } from './dates';
import { closingDate, lastClosedPeriod, recentPeriods } from './report';
import { reportFacts } from './report-facts';
import { writeReport } from './report-writer';
import { overallScore } from './score';

const WEEK = { period: 'week', periodStart: '2027-01-25' };
const MONTH = { period: 'month', periodStart: '2027-01-01' };
const TODAY = '2027-02-02';
const byId = (...names) => new Map(names.map((name) => [name, name]));
const names = {
  areas: byId('Sleep', 'Work', 'Food', 'Calm'),
  rules: byId('No phone', 'Walk'),
  tasks: byId('Read'),
  triggers: byId('Scrolling', 'Stress', 'Travel'),
};
const responses = new Map([['Scrolling', 'Charge it in the kitchen.']]);
const seeds = (count) => Array.from({ length: count }, (_, index) => index + 1);

/** Three months of noise around one level; `shift` plants a pattern, in slider steps. */
function history(seed, { shift = () => 0, noise = 5, badDays = 0 } = {}) {
  let state = (seed * 2_654_435_761) % 2_147_483_647;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const checkIns = lastDates('2027-01-31', 92).map((date) => {
    const triggerIds = [...names.triggers.keys()].filter(() => random() < 0.3);
    const level = random() < badDays ? 2 : 6.5;
    const scores = [...names.areas.keys()].map((areaId) => {
      const score = level + shift({ date, triggerIds, areaId }) + (random() - 0.5) * noise;
      return { areaId, score: Math.max(0, Math.round(score)), target: 8, weight: 1, counted: true };
    });
    return { date, triggerIds, scores, rules: [], overallScore: overallScore(scores) };
  });
  return { checkIns, completions: [], names, responses };
}

const patternsOf = (period, source) => reportFacts(period, TODAY, source).patterns;
const claimsAny = ({ change, weakDay, triggers }) => change || weakDay || triggers.length > 0;

test('periods follow the calendar, and close once their last day can no longer be edited', () => {
  expect(recentPeriods('week', '2027-01-03').map(({ periodStart }) => periodStart)).toEqual([
    '2026-12-28',
    '2026-12-21',
  ]);
  expect(closingDate({ period: 'month', periodStart: '2028-02-01' })).toBe('2028-03-02');
  expect(lastClosedPeriod('week', '2027-02-01').periodStart).toBe('2027-01-18');
  expect(lastClosedPeriod('week', '2027-02-02')).toEqual(WEEK);
  expect(lastClosedPeriod('month', '2027-02-01').periodStart).toBe('2026-12-01');
  expect(lastClosedPeriod('month', '2027-02-02')).toEqual(MONTH);
});

test.each([
  [5, 2.571, 0.05],
  [10, 3.169, 0.01],
  [25, 3.725, 0.001],
  [26, 3.707, 0.001],
])("the t-test agrees with Student's table at %d degrees of freedom", (freedom, t, p) => {
  const others = [-1, 1, ...Array(freedom - 2).fill(0)];
  const gap = t * Math.sqrt((2 / freedom) * (1 / 2 + 1 / freedom));
  expect(chanceOfGap([gap, gap], others) / p).toBeCloseTo(1, 2);
});

describe.each([WEEK, MONTH])('in a $period', (period) => {
  const falseClaims = (count, shape) =>
    seeds(count).filter((seed) => claimsAny(patternsOf(period, history(seed, shape))));

  test('flat histories yield no pattern, with or without noise', () => {
    expect(falseClaims(1, { noise: 0 })).toEqual([]);
    expect(falseClaims(300)).toEqual([]);
  });

  test('terrible days at random pass for a pattern in under 1% of histories', () => {
    expect(falseClaims(600, { badDays: 0.1 }).length).toBeLessThan(6);
  });

  test.each([
    [
      'weak day',
      ({ date }) => (weekdayOf(date) === 4 ? -3 : 0),
      ({ weakDay }) => weakDay?.weekday === 4,
    ],
    [
      'harmful trigger',
      ({ triggerIds }) => (triggerIds.includes('Stress') ? -3 : 0),
      ({ triggers }) => triggers[0]?.name === 'Stress' && triggers[0].gap < 0,
    ],
    [
      'mild trigger',
      ({ triggerIds }) => (triggerIds.includes('Travel') ? -1.25 : 0),
      ({ triggers }) => triggers[0]?.name === 'Travel',
    ],
    ['drop', ({ date }) => (date >= period.periodStart ? -3 : 0), ({ change }) => change?.gap < 0],
  ])('a planted %s is found in most histories', (_, shift, isFound) => {
    const found = seeds(100).filter((seed) =>
      isFound(patternsOf(period, history(seed, { shift }))),
    );
    expect(found.length).toBeGreaterThanOrEqual(85);
  });
});

test('a report gives each claim its number, and at most three things to do', () => {
  const source = history(1, { noise: 0, shift: ({ areaId }) => (areaId === 'Sleep' ? -2.5 : 1.5) });
  for (const [index, day] of source.checkIns.entries()) {
    day.triggerIds = index % 3 === 0 ? ['Scrolling'] : [];
    if (index % 3 === 0) day.scores[1].score = 0;
    day.overallScore = overallScore(day.scores);
    day.rules = [
      { ruleId: 'No phone', kept: index % 3 === 0 },
      { ruleId: 'Walk', kept: true },
    ];
    source.completions.push({ date: day.date, taskId: 'Read', done: false });
  }
  expect(writeReport(reportFacts(WEEK, TODAY, source))).toEqual({
    summary:
      'You checked in on 7 of 7 days and averaged 80.4, 3.6 above the week before. You kept your rules 9 of 14 times. You did 0 of 7 due tasks. “Scrolling” came up in 2 of 7 check-ins.',
    strengths: [
      'Food and Calm earned the most points: 25.0 a day each.',
      'You kept “Walk” on 7 of 7 days.',
    ],
    weakSpots: [
      'Over 28 days, the 9 with “Scrolling” averaged 62.5, against 87.5 without it.',
      'Sleep lost the most points: 12.5 a day.',
      'You kept “No phone” on 2 of 7 days.',
      'You did “Read” on 0 of 7 days.',
    ],
    focus: [
      'Head off “Scrolling”, whose days score 25.0 lower. Your prepared response: Charge it in the kitchen.',
      'Reach 8 in Sleep every day. It averaged 4.0, and the misses cost 12.5 points a day.',
      'Keep “No phone” more often than 2 days in 7, or make it smaller.',
    ],
  });
});

test('a rule or task that was missed every day gets a first step', () => {
  const source = history(1, { noise: 0 });
  for (const day of source.checkIns) {
    day.rules = [{ ruleId: 'No phone', kept: false }];
    source.completions.push({ date: day.date, taskId: 'Read', done: false });
  }
  expect(writeReport(reportFacts(WEEK, TODAY, source)).focus.slice(-2)).toEqual([
    'Keep “No phone” once to get started, or make it smaller: it was missed on all 7 days.',
    'Do “Read” once to get started, or make it smaller: it was missed on all 7 days.',
  ]);
});

test('three months of the fullest check-ins, with ever new areas and triggers, are still reported', () => {
  const source = history(1, {
    noise: 0,
    shift: ({ triggerIds }) => -3 * triggerIds.includes('Stress'),
  });
  const thousand = (label) => seeds(990).map((index) => `${label}-${index}`.padStart(36, '0'));
  source.checkIns.forEach((day, index) => {
    day.triggerIds.push(...thousand(index % 30));
    day.scores.push(...thousand(index).map((areaId) => ({ ...day.scores[0], areaId })));
  });
  const { areas, patterns } = reportFacts(MONTH, TODAY, source);
  expect(areas.map(({ name }) => name)).toEqual([...names.areas.keys()]);
  expect(patterns.triggers).toMatchObject([{ name: 'Stress' }]);
});

test('what has too few samples is left out', () => {
  const source = history(1, { noise: 0, shift: ({ date }) => (date < '2027-01-30' ? 2 : -5) });
  const lastDays = (count) => ({ ...source, checkIns: source.checkIns.slice(-count) });
  for (const day of source.checkIns) day.triggerIds = day.date < '2027-01-30' ? [] : ['Stress'];
  source.checkIns.at(-1).rules = [{ ruleId: 'Walk', kept: false }];

  expect(reportFacts(WEEK, TODAY, lastDays(3))).toBeUndefined();
  const facts = reportFacts(WEEK, TODAY, lastDays(10));
  expect(facts).toMatchObject({ figures: { change: null }, rules: { of: 1, each: [] } });
  expect(claimsAny(facts.patterns)).toBe(false);
});
