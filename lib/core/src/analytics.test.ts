import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  areaAverages,
  averageOf,
  extremes,
  monthlyAverages,
  movingAverages,
  scoresUntil,
  spanOf,
  weakestWeekday,
  weekdayAverages,
  within,
} from './analytics';
import { addDays, daysBetween } from './dates';
import { streaks } from './streak';

const days = (scores) => scoresUntil(scores, '2199-01-01');
const month = (name, scores) =>
  scores.map((overallScore, day) => ({ date: addDays(`${name}-01`, day), overallScore }));

// The expected figures were worked out apart from this code, with Python's fractions and datetime.
describe('fourteen months with every ninth day missed, and four check-ins dated after today', () => {
  const TODAY = '2028-03-05';
  const history = scoresUntil(
    Object.fromEntries(
      Array.from({ length: 420 }, (_, i) => i)
        .filter((i) => i % 9 !== 4)
        .reverse()
        .map((i) => [
          addDays('2027-01-15', i),
          (250 + ((i * i * 37) % 451) + (Math.floor(i / 45) % 3) * 120) / 10,
        ]),
    ),
    TODAY,
  );
  const year = spanOf('year', TODAY);

  test.each([
    ['week', 0, '2028-02-28', '2028-03-05', 6, 48],
    ['month', 0, '2028-02-05', '2028-03-05', 27, 61.2],
    ['year', 0, '2027-03-07', '2028-03-05', 325, 60.2],
    ['week', 2, '2028-02-14', '2028-02-20', 6, 64.5],
    ['month', 1, '2028-01-06', '2028-02-04', 27, 68.7],
    ['year', 1, '2026-03-07', '2027-03-06', 45, 47],
  ])('the %s, %i back', (range, stepsBack, from, to, count, average) => {
    const span = spanOf(range, TODAY, stepsBack);
    expect(span).toEqual({ from, to });
    expect(within(history, span)).toHaveLength(count);
    expect(averageOf(within(history, span))).toBe(average);
  });

  test('weekdays', () => {
    expect(weekdayAverages(within(history, year)).map(Object.values)).toEqual([
      [1, 65.4, 46],
      [2, 58.9, 46],
      [3, 58.8, 47],
      [4, 60.8, 46],
      [5, 63.7, 47],
      [6, 57.8, 46],
      [0, 56, 47],
    ]);
    expect(weakestWeekday(within(history, year))).toEqual({ weekday: 0, average: 56, samples: 47 });
  });

  test('months', () => {
    expect(monthlyAverages(history).map(Object.values)).toEqual([
      ['2027-01', 41.7, 15, null, false],
      ['2027-02', 50.2, 25, 8.5, false],
      ['2027-03', 54.5, 28, 4.3, false],
      ['2027-04', 64.9, 26, 10.4, false],
      ['2027-05', 68.7, 28, 3.8, false],
      ['2027-06', 46.5, 26, -22.2, true],
      ['2027-07', 55.6, 28, 9.1, false],
      ['2027-08', 60.9, 28, 5.3, false],
      ['2027-09', 75.5, 26, 14.6, false],
      ['2027-10', 57, 28, -18.5, true],
      ['2027-11', 45.5, 26, -11.5, true],
      ['2027-12', 60.2, 28, 14.7, false],
      ['2028-01', 68.4, 28, 8.2, false],
      ['2028-02', 64.9, 25, -3.5, false],
      ['2028-03', 44.4, 5, -20.5, true],
    ]);
  });

  test('the moving average reaches back before the span', () => {
    const trend = movingAverages(history, year, 30);
    expect(trend).toHaveLength(325);
    expect(trend[0]).toEqual({ date: '2027-03-07', overallScore: 49.5 });
    expect(trend.at(-1)).toEqual({ date: TODAY, overallScore: 61.2 });
  });
});

test('case 11: check-ins around a leap day are three points and a streak of 3', () => {
  const scores = { '2028-02-28': 50, '2028-02-29': 60, '2028-03-01': 70 };
  expect(within(days(scores), spanOf('week', '2028-03-01'))).toHaveLength(3);
  expect(streaks(scores, '2028-03-01').current).toBe(3);
});

test('a weekday needs two samples to be the weakest, and a score of 0 is a sample', () => {
  const mondayOnce = { '2027-01-04': 0, '2027-01-05': 80, '2027-01-06': 70 };
  expect(weakestWeekday(days(mondayOnce))).toBeUndefined();
  const others = { ...mondayOnce, '2027-01-12': 60, '2027-01-13': 71 };
  expect(weakestWeekday(days(others))).toEqual({ weekday: 2, average: 70, samples: 2 });
  expect(weakestWeekday(days({ ...others, '2027-01-11': 100 }))).toMatchObject({
    weekday: 1,
    average: 50,
  });
  expect(weekdayAverages(days(others))[6]).toEqual({ weekday: 0, average: null, samples: 0 });
});

test('a month drifts at exactly 5 points, against the last month with four check-ins', () => {
  const months = monthlyAverages([
    ...month('2026-10', [65.1, 65.1, 65.1, 65.1]),
    ...month('2026-11', [10, 10, 10]),
    ...month('2027-01', [60.1, 60.1, 60.1, 60.1]),
    ...month('2027-02', [55.2, 55.2, 55.2, 55.2]),
  ]);
  expect(months.map(({ change, drifted }) => [change, drifted])).toEqual([
    [null, false],
    [null, false],
    [-5, true],
    [-4.9, false],
  ]);
});

test('an area is averaged over the check-ins that counted it, against the targets of the time', () => {
  const score = (areaId, value, target, counted = true) => ({
    areaId,
    score: value,
    target,
    weight: 1,
    counted,
  });
  expect(
    areaAverages([
      { scores: [score('sleep', 0, 7), score('work', 9, 7)] },
      { scores: [score('sleep', 10, 7), score('work', 1, 7, false), score('gone', 5, 7, false)] },
      { scores: [score('sleep', 7, 8)] },
      { scores: [score('sleep', 8, 8)] },
    ]),
  ).toEqual([
    { areaId: 'sleep', average: 6.3, target: 7.5 },
    { areaId: 'work', average: 9, target: 7 },
  ]);
});

test('the best and the worst day are the latest of their equals', () => {
  const { highest, lowest } = extremes(month('2027-01', [90, 10, 90, 10, 50]));
  expect([highest.date, lowest.date]).toEqual(['2027-01-03', '2027-01-04']);
});

test('stepping back leaves no date out and shows none twice', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(['week', 7], ['month', 30], ['year', 365]),
      fc.nat(3000),
      fc.nat(20),
      ([range, length], day, steps) => {
        const today = addDays('2027-01-01', day);
        const span = spanOf(range, today, steps);
        expect(daysBetween(span.from, span.to)).toBe(length - 1);
        expect(daysBetween(spanOf(range, today, steps + 1).to, span.from)).toBe(1);
      },
    ),
    { seed: 1 },
  );
});
