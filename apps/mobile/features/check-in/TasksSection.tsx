import type { LocalDate, Task } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { Section } from '@/components/Section';
import { TaskCheck } from './TaskCheck';
import { useAnswer, useChangeAnswers } from './use-draft';

export function TasksSection({
  date,
  tasks,
}: {
  date: LocalDate;
  tasks: Task[];
}): ReactElement | null {
  const { t } = useTranslation('checkIn');
  const ticks = useAnswer(
    date,
    useShallow((draft) => draft.tasks),
  );
  const change = useChangeAnswers(date);
  const tick = (taskId: string, done: boolean): void =>
    change((draft) => ({ tasks: { ...draft.tasks, [taskId]: done } }));
  if (tasks.length === 0) return null;
  return (
    <Section title={t('tasks')}>
      {tasks.map((task) => (
        <TaskCheck key={task.id} date={date} task={task} ticked={ticks[task.id]} onChange={tick} />
      ))}
    </Section>
  );
}
