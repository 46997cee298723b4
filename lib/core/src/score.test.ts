import fc from 'fast-check';
import { expect, test } from 'vitest';
import cases from './fixtures/overall-score.json';
import { explainScore, meanScore, mostToGain, overallScore, shareOfScore, sum } from './score';

test.each(cases)('scores $overallScore: $why', ({ areas, overallScore: expected }) => {
  expect(overallScore(areas)).toBe(expected);
});

const area = fc.record({
  score: fc.integer({ min: 0, max: 10 }),
  target: fc.integer({ min: 1, max: 10 }),
  weight: fc.integer({ min: 10, max: 500 }).map((weight) => weight / 100),
});
const areas = fc.array(area, { minLength: 1, maxLength: 200 });

test('is the formula to within its rounding, whatever the order of areas', () => {
  fc.assert(
    fc.property(areas, (scored) => {
      const total = scored.reduce((all, { weight }) => all + weight, 0);
      const exact = scored.reduce(
        (all, a) => all + (a.weight * Math.min(a.score / a.target, 1) * 100) / total,
        0,
      );
      expect(Math.abs(overallScore(scored) - exact)).toBeLessThan(0.050001);
      expect(overallScore(scored.toReversed())).toBe(overallScore(scored));
    }),
    { seed: 1 },
  );
});

test('leaves out an area that is not counted', () => {
  fc.assert(
    fc.property(areas, area, (scored, removed) => {
      expect(overallScore([...scored, { ...removed, counted: false }])).toBe(overallScore(scored));
    }),
    { seed: 2 },
  );
});

test('a mean rounds an exact half up, and is null without scores', () => {
  expect(meanScore([56.2, 56.3])).toBe(56.3);
  expect(meanScore([])).toBeNull();
});

test('points earned add up to the score shown, and with those lost to 100', () => {
  const tenths = (values) => sum(values.map((value) => Math.round(value * 10)));
  fc.assert(
    fc.property(areas, (scored) => {
      const explained = explainScore(scored);
      expect(tenths(explained.map(({ earned }) => earned))).toBe(tenths([overallScore(scored)]));
      expect(tenths(explained.flatMap(({ earned, lost }) => [earned, lost]))).toBe(1000);
      expect(
        explained.filter(
          (a) => (a.score >= a.target && a.lost > 0) || (a.score === 0 && a.earned > 0),
        ),
      ).toEqual([]);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('equal weights have equal shares, and an exact half rounds up', () => {
  expect(shareOfScore(1, [1, 1, 1, 1, 1, 1])).toBe(17);
  expect(shareOfScore(0.29, [0.29, 1.71])).toBe(15);
});

test('the most to gain goes by points, not by the lowest score', () => {
  const heavy = { score: 5, target: 10, weight: 3 };
  expect(mostToGain([{ score: 0, target: 10, weight: 1 }, heavy])).toEqual({
    ...heavy,
    earned: 37.5,
    lost: 37.5,
  });
  expect(mostToGain([{ score: 9, target: 7, weight: 1 }])).toBeUndefined();
});
