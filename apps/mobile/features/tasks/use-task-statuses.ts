import { addDays } from '@habit/core';
import { LATELY_DAYS, taskStatuses, type TaskStatus } from '@habit/core/task-list';
import { useDatedRecords, useRecords } from '@/data/records';
import { useToday } from '@/data/today';

/** Months that are still being read from disk join in as they arrive. */
export function useTaskStatuses(): TaskStatus[] {
  const today = useToday();
  const tasks = useRecords('tasks');
  const completions = useDatedRecords('taskCompletions', addDays(today, -LATELY_DAYS), today);
  return taskStatuses(tasks, completions, today);
}
