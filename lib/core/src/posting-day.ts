import { dateInZone, DAY_MS, HOUR_MS, MINUTE_MS } from './dates';

/** A posting day ends at least this long after the last, so hopping between zones gains nothing. */
export const SHORTEST_DAY_MS = 20 * HOUR_MS;

/** For the server only. Found by halving, as a clock change can skip or repeat midnight itself. */
export function nextMidnight(instant: number, timeZone: string): number {
  const date = dateInZone(instant, timeZone);
  let before = Math.floor(instant / MINUTE_MS);
  let after = before + (2 * DAY_MS) / MINUTE_MS;
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (dateInZone(middle * MINUTE_MS, timeZone) > date) after = middle;
    else before = middle;
  }
  return after * MINUTE_MS;
}
