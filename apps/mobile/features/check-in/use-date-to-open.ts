import { addDays, dateToOpen, localDateOf, type LocalDate } from '@habit/core';
import { useUser } from '@/data/member';
import { useRecordState } from '@/data/records';
import { useDay } from '@/data/today';

/** The date that "Check in" means right now. */
export function useDateToOpen(): LocalDate {
  const day = useDay();
  const joined = localDateOf(Date.parse(useUser().createdAt));
  const yesterday = addDays(day.today, -1);
  return dateToOpen(
    { ...day, joined },
    useRecordState(({ scores }) => yesterday in scores),
  );
}
