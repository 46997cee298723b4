import { addDays } from '@habit/core';
import { AREA_WEEK_DAYS, areaWeek, type AreaDay } from '@habit/core/area-list';
import { t } from 'i18next';
import { useDatedRecords } from '@/data/records';
import { useToday } from '@/data/today';

export function useAreaWeek(areaId: string): { days: AreaDay[]; summary: string | undefined } {
  const today = useToday();
  const checkIns = useDatedRecords('checkIns', addDays(today, 1 - AREA_WEEK_DAYS), today);
  const days = areaWeek(areaId, checkIns, today);
  const count = days.filter(({ scored }) => scored).length;
  const reached = days.filter((day) => day.reached).length;
  return { days, summary: count > 0 ? t('areas:week.reached', { reached, count }) : undefined };
}
