import { expect, test } from 'vitest';
import { affirmationFor } from './daily-affirmation';
import { lastDates } from './dates';

const TODAY = '2027-01-06';
const one = (id, lastShown = null, fields = {}) => ({
  id,
  lastShown,
  active: true,
  deletedAt: null,
  createdAt: '2027-01-01T00:00:00.000Z',
  ...fields,
});
const chosen = (...all) => affirmationFor(TODAY, all)?.id;

test('the one shown longest ago is next, and one never shown goes before it', () => {
  expect(chosen(one('a', '2027-01-05'), one('b', '2026-12-31'))).toBe('b');
  expect(chosen(one('a', '2027-01-05'), one('b', '2026-12-31'), one('c'))).toBe('c');
});

test("today's stays when another is added, and gives way when it is paused or deleted", () => {
  expect(chosen(one('a'), one('b', TODAY))).toBe('b');
  expect(chosen(one('a'), one('b', TODAY, { active: false }))).toBe('a');
  expect(chosen(one('b', TODAY, { deletedAt: '2027-01-06T10:00:00.000Z' }))).toBeUndefined();
});

test('two devices that chose differently while offline agree afterwards', () => {
  expect(chosen(one('a', TODAY), one('b', TODAY))).toBe('a');
  expect(chosen(one('b', TODAY), one('a', TODAY))).toBe('a');
});

test("after flying west, the day has its own affirmation again and not tomorrow's", () => {
  expect(chosen(one('a', '2027-01-07'), one('b', TODAY), one('c'))).toBe('b');
  expect(chosen(one('a', '2027-01-07'))).toBe('a');
});

test('each takes its turn', () => {
  const all = [one('c'), one('a'), one('b')];
  const shown = lastDates(TODAY, 7).map((date) => {
    const affirmation = affirmationFor(date, all);
    affirmation.lastShown = date;
    return affirmation.id;
  });
  expect(shown.join('')).toBe('abcabca');
});
