import { sum } from './score';

function mean(values: readonly number[]): number {
  return sum(values) / values.length;
}

/** Student's two-sided tail for t = √freedom · tan(angle): Abramowitz and Stegun, 26.7.3–4. */
function studentTail(angle: number, freedom: number): number {
  const odd = freedom % 2;
  let term = odd ? Math.cos(angle) : 1;
  let series = 0;
  for (let power = odd; power <= freedom - 2; power += 2) {
    series += term;
    term *= ((power + 1) / (power + 2)) * Math.cos(angle) ** 2;
  }
  const inside = Math.sin(angle) * series;
  return 1 - (odd ? (2 / Math.PI) * (angle + inside) : inside);
}

/** How often chance alone sets two groups' means this far apart: the p of a pooled t-test. */
export function chanceOfGap(a: readonly number[], b: readonly number[]): number {
  const count = a.length + b.length;
  const squares = (values: readonly number[], middle: number): number =>
    sum(values.map((value) => (value - middle) ** 2));
  const between = ((mean(a) - mean(b)) ** 2 * a.length * b.length) / count;
  const within = squares(a, mean(a)) + squares(b, mean(b));
  return studentTail(Math.atan2(Math.sqrt(between), Math.sqrt(within)), count - 2);
}

/** The same test on ranks, where a few extreme values count for no more than others. */
export function chanceOfOrder(a: readonly number[], b: readonly number[]): number {
  const all = [...a, ...b];
  const rank = (value: number): number => sum(all.map((other) => Math.sign(value - other)));
  return chanceOfGap(a.map(rank), b.map(rank));
}
