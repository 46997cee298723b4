import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toStamp } from '../dates';
import { parseRecord } from '../entities';
import { DEFAULT_AREAS } from '../entities/area';
import { mergeRecords } from './merge';

const area = (fields) =>
  parseRecord('areas', { id: DEFAULT_AREAS[0].id, name: 'Sleep', target: 7, weight: 1, ...fields })
    .value;
const stamp = fc.integer({ min: 1, max: 4 }).map(toStamp);
const version = fc
  .record({
    name: fc.constantFrom('Sleep', 'Rest'),
    order: fc.nat(2),
    provisional: fc.boolean(),
    updatedAt: stamp,
    orderedAt: stamp,
    deletedAt: fc.option(stamp, { freq: 2 }),
    restoredAt: fc.option(stamp, { freq: 2 }),
  })
  .map(area);

test('the order and repetition of writes make no difference', () => {
  fc.assert(
    fc.property(version, version, version, (a, b, c) => {
      const standing = mergeRecords(mergeRecords(a, b), c);
      expect(mergeRecords(a, mergeRecords(c, b))).toEqual(standing);
      expect(mergeRecords(standing, b)).toEqual(standing);
    }),
    { seed: 4, numRuns: 2000 },
  );
});

test('an edit never revives a deleted record; a restore does', () => {
  const deleted = area({ updatedAt: toStamp(1), deletedAt: toStamp(1) });
  expect(mergeRecords(deleted, area({ updatedAt: toStamp(2) })).deletedAt).toBe(toStamp(1));
  expect(
    mergeRecords(deleted, area({ updatedAt: toStamp(2), restoredAt: toStamp(2) })).deletedAt,
  ).toBeNull();
});

test('a later reorder leaves an edit alone', () => {
  const edited = area({ name: 'Rest', updatedAt: toStamp(2), orderedAt: toStamp(1) });
  const moved = area({ order: 4, updatedAt: toStamp(1), orderedAt: toStamp(3) });
  expect(mergeRecords(edited, moved)).toMatchObject({ name: 'Rest', order: 4 });
});

test.each([true, false])(
  'a provisional write leaves an earlier one alone (provisional: %s)',
  (provisional) => {
    const first = area({ target: 9, updatedAt: toStamp(1), provisional });
    expect(mergeRecords(first, area({ updatedAt: toStamp(2), provisional: true })).target).toBe(9);
  },
);
