import { addDays, dateToOpen, localDateOf, type LocalDate } from '@habit/core';
import { useUser } from '@/data/member';
import { useScores } from '@/data/records';
import { useDay } from '@/data/today';

/** The date that "Check in" means right now. */
export function useDateToOpen(): LocalDate {
  const day = useDay();
  const joined = localDateOf(Date.parse(useUser().createdAt));
  return dateToOpen({ ...day, joined }, addDays(day.today, -1) in useScores());
}
