import { dateInZone, DAY_MS, HOUR_MS, MINUTE_MS } from './dates';

const SHORTEST_DAY_MS = 20 * HOUR_MS;

/** Found by halving, as a clock change can skip or repeat midnight itself. */
function nextMidnight(instant: number, timeZone: string): number {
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

/**
 * When a count of posts that begins now starts again: at the member's midnight. One that comes
 * too soon after the last is passed over, so hopping between zones gains nothing. Server only.
 */
export function postingDayEnd(now: number, timeZone: string, lastEnd = 0): number {
  return nextMidnight(Math.max(now, lastEnd + SHORTEST_DAY_MS), timeZone);
}
