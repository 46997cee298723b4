import { areaQuestions, tasksOn, type AreaQuestion, type LocalDate, type Task } from '@habit/core';
import { useActiveAreas, useDatedRecords, useRecord, useRecords } from '@/data/records';

export interface Questions {
  areas: AreaQuestion[];
  tasks: Task[];
}

/** What the form asks for a date, given what today was when it opened. */
export function useQuestions(date: LocalDate, today: LocalDate): Questions {
  const saved = useRecord('checkIns', date);
  const savedPastDay = date < today ? saved : undefined;
  const activeAreas = useActiveAreas();
  const tasks = useRecords('tasks');
  const rows = useDatedRecords('taskCompletions', date, date);
  const areas = areaQuestions(activeAreas, savedPastDay);
  return { areas, tasks: tasksOn(date, tasks, rows, savedPastDay !== undefined) };
}
