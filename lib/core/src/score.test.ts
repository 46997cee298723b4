import fc from 'fast-check';
import { expect, test } from 'vitest';
import cases from './fixtures/overall-score.json';
import { meanScore, overallScore } from './score';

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
