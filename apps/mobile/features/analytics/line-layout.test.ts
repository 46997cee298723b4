import { addDays } from '@habit/core';
import { spanOf } from '@habit/core/analytics';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fromFirstCheckIn, LABEL_WIDTH, linePath, PLOT, pointsOf, ticksOf } from './line-layout';

test('a missing day breaks the line, and a score of 0 is on it', () => {
  const frame = { range: 'week', span: spanOf('week', '2027-01-07'), width: 298 };
  const points = pointsOf(
    [
      { date: '2027-01-01', overallScore: 100 },
      { date: '2027-01-02', overallScore: 0 },
      { date: '2027-01-04', overallScore: 50 },
    ],
    frame,
  );
  const middle = (PLOT.top + PLOT.bottom) / 2;
  expect(linePath(points)).toBe(`M43 ${PLOT.top}h.01L83 ${PLOT.bottom}M163 ${middle}h.01`);
});

test("a new member's year starts at the first check-in, and is labelled by days", () => {
  const year = { range: 'year', span: spanOf('year', '2027-01-30'), width: 298 };
  const frame = fromFirstCheckIn(year, '2027-01-01');
  expect(pointsOf([{ date: '2027-01-01', overallScore: 50 }], frame)[0].x).toBe(PLOT.left + 4);
  expect(ticksOf(frame)).toHaveLength(4);
  expect(fromFirstCheckIn(year, '2020-01-01')).toEqual(year);
});

test('at any width, on any day, date labels keep clear of each other and of the edges', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('week', 'month', 'year'),
      fc.integer({ min: 160, max: 700 }),
      fc.nat(1500),
      (range, width, day) => {
        const room = LABEL_WIDTH[range];
        const span = spanOf(range, addDays('2027-01-01', day));
        const places = ticksOf({ range, span, width })
          .map(({ x }) => x)
          .reverse();
        expect(places.length).toBeGreaterThanOrEqual(2);
        expect(places[0] - room / 2).toBeGreaterThanOrEqual(0);
        expect(places.at(-1) + room / 2).toBeLessThanOrEqual(width);
        places
          .slice(1)
          .forEach((x, index) => expect(x - places[index]).toBeGreaterThanOrEqual(room - 1e-9));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
