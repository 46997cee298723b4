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
