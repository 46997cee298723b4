import { expect, test } from 'vitest';
import { lastDates } from './dates';
import { taskStatuses } from './task-list';

const WEDNESDAY = '2027-01-06';

const task = (id, fields = {}) => ({
  id,
  recurrence: 'daily',
  moreWeekdays: [],
  startDate: '2026-01-01',
  active: true,
  deletedAt: null,
  ...fields,
});
const onWeekday = (weekday) => ({ recurrence: 'weekly', weekday });
const statusOf = (fields, completions) =>
  taskStatuses([task('a', fields)], completions, WEDNESDAY)[0];

test('how it has gone is the last seven stored outcomes, whatever the schedule is now', () => {
  const completions = lastDates('2027-01-05', 9).map((date, index) => ({
    taskId: 'a',
    date,
    done: index % 3 > 0,
  }));
  for (const fields of [{}, onWeekday(1), { active: false }])
    expect(statusOf(fields, completions).lately).toEqual([
      true,
      false,
      true,
      true,
      false,
      true,
      true,
    ]);
});

test('today counts once it is done, and is not missed before it is over', () => {
  const withToday = (done) => statusOf(onWeekday(3), [{ taskId: 'a', date: WEDNESDAY, done }]);
  expect(withToday(false)).toMatchObject({ group: 'today', nextDue: WEDNESDAY, lately: [] });
  expect(withToday(true)).toMatchObject({ group: 'today', nextDue: '2027-01-13', lately: [true] });
});

test('tasks that come later are listed by their next date', () => {
  const tasks = [task('monday', onWeekday(1)), task('friday', onWeekday(5))];
  expect(taskStatuses(tasks, [], WEDNESDAY)).toMatchObject([
    { task: { id: 'friday' }, group: 'later' },
    { task: { id: 'monday' }, group: 'later' },
  ]);
});
