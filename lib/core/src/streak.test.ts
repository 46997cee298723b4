import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from './dates';
import { streaks, thirtyDayAverage } from './streak';

const on = (...dates) => Object.fromEntries(dates.map((date) => [date, 50]));

test('case 7: a streak lives through an open day, ends on a missed one, and can be repaired', () => {
  const scores = on('2027-01-01', '2027-01-02', '2027-01-03');
  expect(streaks(scores, '2027-01-03').current).toBe(3);
  expect(streaks(scores, '2027-01-04').current).toBe(3);
  expect(streaks(scores, '2027-01-05')).toEqual({ current: 0, best: 3 });
  expect(streaks({ ...scores, ...on('2027-01-04') }, '2027-01-05').current).toBe(4);
});

test('a check-in dated after today counts once that date comes', () => {
  const scores = on('2027-04-11', '2027-04-12');
  expect(streaks(scores, '2027-04-11')).toEqual({ current: 1, best: 1 });
  expect(streaks(scores, '2027-04-12')).toEqual({ current: 2, best: 2 });
});

test('agrees with counting back day by day', () => {
  const today = '2028-03-10';
  fc.assert(
    fc.property(fc.array(fc.boolean(), { maxLength: 90, size: 'max' }), (daysBack) => {
      const scores = on(...daysBack.flatMap((kept, back) => (kept ? [addDays(today, -back)] : [])));
      const marks = daysBack.map(Number).join('');
      expect(streaks(scores, today)).toEqual({
        current: /^0?(1*)/.exec(marks)[1].length,
        best: Math.max(...marks.split('0').map((run) => run.length)),
      });
    }),
    { seed: 3 },
  );
});

test('the 30-day average includes today, and skips missing, older and future dates', () => {
  const scores = { '2026-12-07': 0, '2026-12-08': 60, '2027-01-06': 90.1, '2027-01-07': 0 };
  expect(thirtyDayAverage(scores, '2027-01-06')).toBe(75.1);
  expect(thirtyDayAverage({}, '2027-01-06')).toBeNull();
});
