export interface Scored {
  score: number;
  target: number;
  weight: number;
  counted?: boolean;
}

// Every target from 1 to 10 divides this, so shares of a target are whole numbers.
const TARGET_UNITS = 2520;

function hundredths(weight: number): number {
  return Math.round(weight * 100);
}

/** The quotient of two whole numbers, an exact half rounded up. */
function divideRounding(dividend: number, divisor: number): number {
  return Math.floor((2 * dividend + divisor) / (2 * divisor));
}

function possibleUnits(area: Scored): number {
  return hundredths(area.weight) * TARGET_UNITS;
}

function earnedUnits(area: Scored): number {
  return (possibleUnits(area) / area.target) * Math.min(area.score, area.target);
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The weighted share of targets reached, 0–100 to one decimal. Needs one counted area. */
export function overallScore(areas: readonly Scored[]): number {
  const counted = areas.filter((area) => area.counted !== false);
  return divideRounding(1000 * sum(counted.map(earnedUnits)), sum(counted.map(possibleUnits))) / 10;
}

/** The mean, to one decimal, of values that have at most one; null for none. */
export function meanScore(scores: readonly number[]): number | null {
  if (scores.length === 0) return null;
  return divideRounding(sum(scores.map((score) => Math.round(score * 10))), scores.length) / 10;
}

/** `a - b` without floating-point dust. */
export function scoreChange(a: number, b: number): number {
  return Math.round((a - b) * 10) / 10;
}

/** Splits a whole `total` in proportion to whole `parts`, so that the pieces add up to it exactly. */
function apportion(total: number, parts: readonly number[]): number[] {
  const whole = sum(parts) || 1;
  const pieces = parts.map((part) => Math.floor((total * part) / whole));
  const byRemainder = parts
    .map((part, index) => ({ index, remainder: (total * part) % whole }))
    .sort((a, b) => b.remainder - a.remainder);
  for (const { index } of byRemainder.slice(0, total - sum(pieces))) pieces[index]!++;
  return pieces;
}

/** A weight's share of the score in whole per cents. Each is rounded alone, so that equal weights show alike. */
export function shareOfScore(weight: number, allWeights: readonly number[]): number {
  return divideRounding(100 * hundredths(weight), sum(allWeights.map(hundredths)));
}

export type Explained<Area> = Area & { earned: number; lost: number };

/** The points of each counted area. Those earned add up to the overall score, and with those lost to 100. */
export function explainScore<Area extends Scored>(areas: readonly Area[]): Explained<Area>[] {
  const counted = areas.filter((area) => area.counted !== false);
  const tenths = Math.round(overallScore(counted) * 10);
  const earned = apportion(tenths, counted.map(earnedUnits));
  const lost = apportion(
    1000 - tenths,
    counted.map((area) => possibleUnits(area) - earnedUnits(area)),
  );
  return counted.map((area, index) => ({
    ...area,
    earned: earned[index]! / 10,
    lost: lost[index]! / 10,
  }));
}

/** The area whose target would have added most, if any was missed. */
export function mostToGain<Area extends Scored>(
  areas: readonly Area[],
): Explained<Area> | undefined {
  return explainScore(areas)
    .filter(({ lost }) => lost > 0)
    .sort((a, b) => b.lost - a.lost)[0];
}
