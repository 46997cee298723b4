import type { LocalDate } from '@habit/core';
import { useDateToOpen } from '@/features/check-in/use-date-to-open';
import { useShownCheckIn } from './use-shown-check-in';

/** The date of Home's button: that of the score on show, else the one to check in for. */
export function useMainDate(): LocalDate {
  const toOpen = useDateToOpen();
  return useShownCheckIn()?.date ?? toOpen;
}
