import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** A calendar date, `YYYY-MM-DD`, with no zone. These sort as text. */
export type LocalDate = string;
/** An instant as `Date.toISOString` writes it. These sort as text. */
export type Stamp = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Until this hour, people still mean the evening before. */
export const SMALL_HOURS_END = 4;

export function toStamp(instant: number): Stamp {
  return new Date(instant).toISOString();
}

/** The date on this device's wall clock. */
export function localDateOf(instant: number): LocalDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** The date in a named zone. For the server only: Hermes gets zones wrong. */
export function dateInZone(instant: number, timeZone: string): LocalDate {
  return new Intl.DateTimeFormat('sv', { timeZone }).format(instant);
}

/** The instant at which a date begins on this device's wall clock. */
export function localStartOf(date: LocalDate): number {
  return dayjs(date).valueOf();
}

// Arithmetic is done in UTC, where every day has 24 hours.
export function addDays(date: LocalDate, days: number): LocalDate {
  return toStamp(Date.parse(date) + days * DAY_MS).slice(0, 10);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** The `count` dates that end on `last`, oldest first. */
export function lastDates(last: LocalDate, count: number): LocalDate[] {
  return Array.from({ length: count }, (_, index) => addDays(last, index + 1 - count));
}

/** 0 is Sunday. */
export function weekdayOf(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

/** Weeks run Monday to Sunday. */
export const WEEKDAYS_IN_ORDER = [1, 2, 3, 4, 5, 6, 0] as const;

export function startOfWeek(date: LocalDate): LocalDate {
  return addDays(date, -((weekdayOf(date) + 6) % 7));
}

/** `YYYY-MM` of a date, or of an id that starts with one. */
export function monthOf(date: LocalDate): string {
  return date.slice(0, 7);
}

export function daysInMonth(date: LocalDate): number {
  return dayjs.utc(date).daysInMonth();
}

/** Takes a dayjs pattern, such as `ddd D MMM`. */
export function formatDate(date: LocalDate, pattern: string): string {
  return dayjs.utc(date).format(pattern);
}
