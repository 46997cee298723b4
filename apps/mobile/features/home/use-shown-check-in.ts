import { addDays, localDateOf, type CheckIn } from '@habit/core';
import { useRecord } from '@/data/records';
import { useDay } from '@/data/today';

/** Today's check-in or, until 04:00, yesterday's if it was saved after midnight. */
export function useShownCheckIn(): CheckIn | undefined {
  const { today, smallHours } = useDay();
  const todays = useRecord('checkIns', today);
  const yesterdays = useRecord('checkIns', addDays(today, -1));
  return (
    todays ??
    (smallHours && yesterdays && localDateOf(Date.parse(yesterdays.updatedAt)) === today
      ? yesterdays
      : undefined)
  );
}
