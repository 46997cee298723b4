import { taskCompletionId, tasksOn } from '@habit/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { toastError } from '@/components/Toast';
import { colors } from '@/constants/tokens';
import { useDatedRecords, useRecords, useRecordStore } from '@/data/records';
import { useToday } from '@/data/today';
import { TaskCheck } from '@/features/check-in/TaskCheck';

export function TodaysTasks(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const store = useRecordStore();
  const today = useToday();
  const rows = useDatedRecords('taskCompletions', today, today);
  const tasks = tasksOn(today, useRecords('tasks'), rows, false);
  const done = tasks.filter(({ id }) => rows.some((row) => row.taskId === id && row.done)).length;

  function tick(taskId: string, isDone: boolean): void {
    store
      .write({
        kind: 'taskCompletions',
        id: taskCompletionId(today, taskId),
        fields: { done: isDone },
      })
      .catch(toastError);
    // The latest tick is the one meant, so an older one in an unsaved check-in gives way.
    const draft = store.drafts.state.getState()[today];
    if (draft && taskId in draft.tasks)
      store.drafts
        .put(today, { ...draft, tasks: { ...draft.tasks, [taskId]: isDone } })
        .catch(toastError);
  }

  return (
    <Section
      title={t('tasks')}
      aside={tasks.length > 0 ? t('tasksDone', { done, count: tasks.length }) : undefined}
    >
      {tasks.map((task) => (
        <TaskCheck
          key={task.id}
          date={today}
          task={task}
          onChange={(isDone) => tick(task.id, isDone)}
        />
      ))}
      {tasks.length === 0 && (
        <Row
          icon="repeat"
          title={t('noTasks')}
          subtitle={t('noTasksHint')}
          trailing={<Icon name="chevron-right" color={colors.textMuted} />}
          onPress={() => navigation.navigate('Tasks')}
        />
      )}
    </Section>
  );
}
