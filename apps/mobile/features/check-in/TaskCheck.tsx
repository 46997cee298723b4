import type { LocalDate, Task } from '@habit/core';
import type { ReactElement } from 'react';
import { CheckRow } from '@/components/CheckRow';
import { useRecord, useRecordState } from '@/data/records';
import { isTaskDone } from '@/data/store/selectors';

interface TaskCheckProps {
  date: LocalDate;
  task: Task;
  /** A tick that isn't saved yet; without one, the stored completion shows. */
  ticked?: boolean;
  onChange: (taskId: string, done: boolean) => void;
}

export function TaskCheck({ date, task, ticked, onChange }: TaskCheckProps): ReactElement {
  const area = useRecord('areas', task.areaId ?? '');
  const stored = useRecordState((state) => isTaskDone(state, date, task.id));
  const done = ticked ?? stored;
  return (
    <CheckRow
      title={task.title}
      emoji={area?.emoji}
      icon="repeat"
      dimmed={done}
      checked={done}
      onChange={(isDone) => onChange(task.id, isDone)}
    />
  );
}
