import { areaQuestions, tasksOn, type AreaQuestion, type LocalDate, type Task } from '@habit/core';
import { useShallow } from 'zustand/react/shallow';
import { useActiveAreas, useRecordState } from '@/data/records';
import { datedRecords, liveRecord, liveRecords } from '@/data/store/selectors';

export interface Questions {
  areas: AreaQuestion[];
  tasks: Task[];
}

/** A date's tasks. The list stays the same object through ticks and saves. */
export function useTasksOn(date: LocalDate, today: LocalDate): Task[] {
  return useRecordState(
    useShallow((state) =>
      tasksOn(
        date,
        liveRecords(state, 'tasks'),
        datedRecords(state, 'taskCompletions', date, date),
        date < today && liveRecord(state, 'checkIns', date) !== undefined,
      ),
    ),
  );
}

/** What the form asks for a date, given what today was when it opened. */
export function useQuestions(date: LocalDate, today: LocalDate): Questions {
  const savedPastDay = useRecordState((state) =>
    date < today ? liveRecord(state, 'checkIns', date) : undefined,
  );
  const activeAreas = useActiveAreas();
  const tasks = useTasksOn(date, today);
  return { areas: areaQuestions(activeAreas, savedPastDay), tasks };
}
