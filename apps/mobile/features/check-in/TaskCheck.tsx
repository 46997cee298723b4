import { taskCompletionId, type LocalDate, type Task } from '@habit/core';
import type { ReactElement } from 'react';
import { CheckRow } from '@/components/CheckRow';
import { useRecord } from '@/data/records';

interface TaskCheckProps {
  date: LocalDate;
  task: Task;
  /** A tick that isn't saved yet; without one, the stored completion shows. */
  ticked?: boolean;
  onChange: (done: boolean) => void;
}

export function TaskCheck({ date, task, ticked, onChange }: TaskCheckProps): ReactElement {
  const area = useRecord('areas', task.areaId ?? '');
  const stored = useRecord('taskCompletions', taskCompletionId(date, task.id));
  const done = ticked ?? stored?.done ?? false;
  return (
    <CheckRow
      title={task.title}
      emoji={area?.emoji}
      icon="repeat"
      dimmed={done}
      checked={done}
      onChange={onChange}
    />
  );
}
