import { addDays, DAY_MS, HOUR_MS, localStartOf, type LocalDate, type Stamp } from './dates';

const EARLIEST_ZONE_HOURS = 14;
const LATEST_ZONE_HOURS = 12;

/** Only today's and yesterday's check-ins can be created or edited. */
export function isEditable(date: LocalDate, today: LocalDate): boolean {
  return date === today || date === addDays(today, -1);
}

/** Whether the date was today or yesterday anywhere on Earth at that instant. */
export function wasOpenAt(date: LocalDate, at: Stamp): boolean {
  const sinceStart = Date.parse(at) - Date.parse(date);
  return (
    sinceStart >= -EARLIEST_ZONE_HOURS * HOUR_MS &&
    sinceStart < 2 * DAY_MS + LATEST_ZONE_HOURS * HOUR_MS
  );
}

/** The last instant at which this device shows the date as yesterday. */
export function lastOpenMoment(date: LocalDate): number {
  return localStartOf(addDays(date, 2)) - 1;
}
