import { addDays, lastDates, SMALL_HOURS_END, type LocalDate } from './dates';

/** With today's and yesterday's, this stays under the 64 notifications that iOS keeps. */
const REMINDER_DAYS_AHEAD = 60;

export interface Reminder {
  /** The date whose check-in it asks for. */
  date: LocalDate;
  ringsOn: LocalDate;
}

/** One for each date without a check-in, from yesterday on. */
export function planReminders(
  time: string,
  today: LocalDate,
  checkedIn: readonly LocalDate[],
): Reminder[] {
  return lastDates(addDays(today, REMINDER_DAYS_AHEAD), REMINDER_DAYS_AHEAD + 2)
    .filter((date) => !checkedIn.includes(date))
    .map((date) => ({
      date,
      ringsOn: parseInt(time, 10) < SMALL_HOURS_END ? addDays(date, 1) : date,
    }));
}
