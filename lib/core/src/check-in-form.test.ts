import { expect, test } from 'vitest';
import { areaQuestions, dateToOpen, scoresToSave, tasksOn, withNotesBack } from './check-in-form';
import { streakToRepair } from './streak';

const saved = {
  scores: [
    { areaId: 'sleep', score: 5, target: 7, weight: 1, counted: true },
    { areaId: 'removed', score: 9, target: 7, weight: 1, counted: true },
  ],
};
const active = [
  { id: 'sleep', target: 9, weight: 2 },
  { id: 'new', target: 7, weight: 1 },
];
const answers = { sleep: 5, removed: 9, new: 0 };

test('saving today again takes the areas now active, and keeps a removed one uncounted', () => {
  expect(scoresToSave(areaQuestions(active, undefined), answers, saved)).toEqual([
    { areaId: 'sleep', score: 5, target: 9, weight: 2, counted: true },
    { areaId: 'new', score: 0, target: 7, weight: 1, counted: true },
    { areaId: 'removed', score: 9, target: 7, weight: 1, counted: false },
  ]);
});

test('editing yesterday keeps the areas, targets and weights that it was saved with', () => {
  expect(scoresToSave(areaQuestions(active, saved), answers, saved)).toEqual(saved.scores);
});

test.each([
  ['2027-01-05', true, '2027-01-05', false],
  ['2027-01-06', false, '2027-01-05', false],
  ['2027-01-06', true, '2027-01-05', true],
  ['2027-01-06', true, '2027-01-06', false],
])(
  'the form opens on %s (small hours %s, joined %s, yesterday saved %s)',
  (date, smallHours, joined, hasYesterday) => {
    expect(dateToOpen({ today: '2027-01-06', smallHours, joined }, hasYesterday)).toBe(date);
  },
);

test('a saved past day has the tasks that it stored, whatever is due on it now', () => {
  const task = (id, active) => ({
    id,
    active,
    recurrence: 'daily',
    startDate: '2027-01-01',
    deletedAt: null,
  });
  const tasks = [task('paused since', false), task('due now', true)];
  const rows = [{ taskId: 'paused since', done: false }];
  expect(tasksOn('2027-01-05', tasks, rows, true)).toEqual([tasks[0]]);
  expect(tasksOn('2027-01-05', tasks, rows, false)).toEqual([tasks[1]]);
});

test('notes come back after the ones that stand, once each, as far as they fit', () => {
  expect(withNotesBack(['a'], ['b', 'a'])).toEqual(['a', 'b']);
  expect(withNotesBack(Array(19).fill('a'), ['b', 'c']).slice(18)).toEqual(['a', 'b']);
});

test('a streak can be repaired only when yesterday alone breaks it', () => {
  const scores = { '2027-01-02': 1, '2027-01-03': 1 };
  expect(
    ['2027-01-04', '2027-01-05', '2027-01-06'].map((today) => streakToRepair(scores, today)),
  ).toEqual([null, 3, null]);
});
