import { addDays, type CheckIn } from '@habit/core';
import { useDatedRecords } from '@/data/records';
import { useToday } from '@/data/today';

/** The check-ins of the last so many dates, today included. */
export function useLastCheckIns(days: number): CheckIn[] {
  const today = useToday();
  return useDatedRecords('checkIns', addDays(today, 1 - days), today);
}
