import { addDays, DAY_MS, HOUR_MS, localStartOf, type LocalDate, type Stamp } from './dates';

/** A date begins first at UTC+14, and last at UTC-12. */
export const EARLIEST_ZONE_MS = 14 * HOUR_MS;
const LATEST_ZONE_MS = 12 * HOUR_MS;

/** Only today's and yesterday's check-ins can be created or edited. */
export function isEditable(date: LocalDate, today: LocalDate): boolean {
  return date === today || date === addDays(today, -1);
}

/** Whether the date was today or yesterday anywhere on Earth at that instant. */
export function wasOpenAt(date: LocalDate, at: Stamp): boolean {
  const sinceStart = Date.parse(at) - Date.parse(date);
  return sinceStart >= -EARLIEST_ZONE_MS && sinceStart < 2 * DAY_MS + LATEST_ZONE_MS;
}

/** The last instant at which this device shows the date as yesterday. */
export function lastOpenMoment(date: LocalDate): number {
  return localStartOf(addDays(date, 2)) - 1;
}
