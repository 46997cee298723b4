import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, daysBetween, lastDates } from './dates';
import { isScheduledOn, isTaskDue, LONGEST_GAP_DAYS, nextDueDates } from './recurrence';

const daily = {
  recurrence: 'daily',
  weekday: null,
  moreWeekdays: [],
  monthDay: null,
  startDate: '2020-01-01',
};
const weekly = (weekday, ...moreWeekdays) => ({
  ...daily,
  recurrence: 'weekly',
  weekday,
  moreWeekdays,
});
const monthly = (monthDay) => ({ ...weekly(null), recurrence: 'monthly', monthDay });

const dates = fc.integer({ min: 0, max: 30_000 }).map((days) => addDays('2020-01-01', days));
const weekdaySets = fc.uniqueArray(fc.integer({ min: 0, max: 6 }), { minLength: 1 });
const monthDays = fc.integer({ min: 1, max: 31 });
const schedules = fc.oneof(
  fc.constant(daily),
  weekdaySets.map(([first, ...more]) => weekly(first, ...more)),
  monthDays.map(monthly),
);
const check = (property) => fc.assert(property, { seed: 5 });

test('case 9: a Monday task is due on 01-11, not on 01-10', () => {
  expect(nextDueDates(weekly(1), '2027-01-06', 2)).toEqual(['2027-01-11', '2027-01-18']);
});

test('case 10: a task on day 31 is due on the last day of a shorter month', () => {
  expect(nextDueDates(monthly(31), '2027-02-01', 3)).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
  expect(nextDueDates(monthly(31), '2028-02-01', 1)).toEqual(['2028-02-29']);
});

test('a paused or deleted task is never due', () => {
  const isDue = (fields) =>
    isTaskDue({ ...daily, active: true, deletedAt: null, ...fields }, '2027-01-06');
  expect(isDue({})).toBe(true);
  expect(isDue({ active: false })).toBe(false);
  expect(isDue({ deletedAt: '2027-01-01T00:00:00.000Z' })).toBe(false);
});

test('any seven dates in a row hold each chosen weekday once, and no other', () => {
  const weekdayByCounting = (date) => daysBetween('2019-12-29', date) % 7;
  check(
    fc.property(weekdaySets, dates, ([first, ...more], date) => {
      const due = lastDates(addDays(date, 6), 7).filter((day) =>
        isScheduledOn(weekly(first, ...more), day),
      );
      expect(due.map(weekdayByCounting).sort()).toEqual([first, ...more].sort());
    }),
  );
});

test('every month holds a monthly task once: on its day, or else on the last', () => {
  check(
    fc.property(monthDays, dates, (monthDay, date) => {
      const month = lastDates(addDays(date, 31), 63).filter((day) =>
        day.startsWith(date.slice(0, 8)),
      );
      expect(month.filter((day) => isScheduledOn(monthly(monthDay), day))).toEqual([
        month[monthDay - 1] ?? month.at(-1),
      ]);
    }),
  );
});

test('the next dates start no earlier than the task, skip none and never run out', () => {
  check(
    fc.property(schedules, dates, fc.integer({ min: -60, max: 60 }), (repeat, from, lead) => {
      const schedule = { ...repeat, startDate: addDays(from, lead) };
      const next = nextDueDates(schedule, from, 3);
      expect(next).toHaveLength(3);
      expect(next[0] >= schedule.startDate).toBe(true);
      expect(daysBetween(next[0], next[1])).toBeLessThanOrEqual(LONGEST_GAP_DAYS);
      const passed = lastDates(next[2], daysBetween(from, next[2]) + 1);
      expect(passed.filter((date) => isScheduledOn(schedule, date))).toEqual(next);
    }),
  );
});
