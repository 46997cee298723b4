import { taskCompletionId } from '@habit/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { toastError } from '@/components/Toast';
import { colors } from '@/constants/tokens';
import { useRecordState, useRecordStore } from '@/data/records';
import { isTaskDone } from '@/data/store/selectors';
import { useToday } from '@/data/today';
import { TaskCheck } from '@/features/check-in/TaskCheck';
import { useTasksOn } from '@/features/check-in/use-questions';
import { useMainDate } from './use-main-date';

export function TodaysTasks(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const store = useRecordStore();
  // After midnight the button may still be for yesterday, and then so are the tasks.
  const date = useMainDate();
  const today = useToday();
  const tasks = useTasksOn(date, today);
  const done = useRecordState(
    (state) => tasks.filter(({ id }) => isTaskDone(state, date, id)).length,
  );

  function tick(taskId: string, isDone: boolean): void {
    store
      .write({
        kind: 'taskCompletions',
        id: taskCompletionId(date, taskId),
        fields: { done: isDone },
      })
      .catch(toastError);
    // The latest tick is the one meant, so an older one in an unsaved check-in gives way.
    const draft = store.drafts.state.getState()[date];
    if (draft && taskId in draft.tasks)
      store.drafts
        .put(date, { ...draft, tasks: { ...draft.tasks, [taskId]: isDone } })
        .catch(toastError);
  }

  return (
    <Section
      title={t(date === today ? 'tasks' : 'yesterdaysTasks')}
      aside={tasks.length > 0 ? t('tasksDone', { done, count: tasks.length }) : undefined}
    >
      {tasks.map((task) => (
        <TaskCheck key={task.id} date={date} task={task} onChange={tick} />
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
