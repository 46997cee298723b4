import fc from 'fast-check';
import { expect, test } from 'vitest';
import { areaWeek, moved, orderChanges } from './area-list';

test('a move gives the wanted order, also where orders had ties and gaps', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(12), { minLength: 1 }), fc.nat(), fc.nat(), (orders, a, b) => {
      const areas = orders.sort((x, y) => x - y).map((order, id) => ({ id: String(id), order }));
      const [from, to] = [a % areas.length, b % areas.length];
      const changes = orderChanges(moved(areas, from, to));
      const listed = areas
        .map((area) => changes.find(({ id }) => id === area.id) ?? area)
        .sort((x, y) => x.order - y.order)
        .map(({ id }) => Number(id));
      expect(listed[to]).toBe(from);
      expect(listed.toSpliced(to, 1)).toEqual([...areas.keys()].toSpliced(from, 1));
    }),
    { seed: 7 },
  );
});

test("an area's week holds each day against that day's target, and a missing day as a gap", () => {
  const checkIn = (date, score, target) => ({
    date,
    scores: [{ areaId: 'a', score, target, weight: 1, counted: true }],
  });
  const checkIns = [
    checkIn('2027-01-03', 0, 5),
    checkIn('2027-01-04', 6, 5),
    checkIn('2027-01-06', 6, 8),
  ];
  expect(
    areaWeek('a', checkIns, '2027-01-06')
      .slice(3)
      .map(({ scored, reached }) => [scored?.score, reached]),
  ).toEqual([
    [0, false],
    [6, true],
    [undefined, false],
    [6, false],
  ]);
});
