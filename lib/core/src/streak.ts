import { addDays, DAY_MS, lastDates, type LocalDate } from './dates';
import { meanScore } from './score';

/** The overall score of every date that has a check-in. */
export type ScoresByDate = Readonly<Record<LocalDate, number>>;

/** Lengths of the runs of consecutive dates up to `today`, oldest first. */
function runLengths(scores: ScoresByDate, today: LocalDate): number[] {
  const runs: number[] = [];
  let previous = NaN;
  for (const date of Object.keys(scores).sort()) {
    if (date > today) break;
    const start = Date.parse(date);
    runs.push(start - previous === DAY_MS ? (runs.pop() ?? 0) + 1 : 1);
    previous = start;
  }
  return runs;
}

/** The current streak ends today, or yesterday while today is still open. */
export function streaks(scores: ScoresByDate, today: LocalDate): { current: number; best: number } {
  const runs = runLengths(scores, today);
  const alive = today in scores || addDays(today, -1) in scores;
  return { current: alive ? (runs.at(-1) ?? 0) : 0, best: Math.max(0, ...runs) };
}

export function thirtyDayAverage(scores: ScoresByDate, today: LocalDate): number | null {
  return meanScore(lastDates(today, 30).flatMap((date) => scores[date] ?? []));
}

/** The streak that filling in yesterday would give, if that is all that breaks it. */
export function streakToRepair(scores: ScoresByDate, today: LocalDate): number | null {
  const yesterday = addDays(today, -1);
  if (yesterday in scores || !(addDays(today, -2) in scores)) return null;
  return streaks({ ...scores, [yesterday]: 0 }, today).current;
}
