import type { Task } from '@habit/core';
import { TASK_GROUPS } from '@habit/core/task-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Section } from '@/components/Section';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { useDeleteRecord } from '@/components/use-delete-record';
import { TaskRow } from './TaskRow';
import { useTaskStatuses } from './use-task-statuses';

export function TaskList({ onEdit }: { onEdit: (task?: Task) => void }): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const statuses = useTaskStatuses();
  const deleteTask = useDeleteRecord('tasks', t('common:historyStays'));
  if (statuses.length === 0)
    return (
      <EmptyState
        icon="repeat"
        title={t('empty')}
        message={t('emptyMessage')}
        action={{ label: t('first'), onPress: onEdit }}
      />
    );

  const groups = TASK_GROUPS.map((name) => ({
    name,
    members: statuses.filter(({ group }) => group === name),
  })).filter(({ members }) => members.length > 0);
  return (
    <>
      {groups.map(({ name, members }) => (
        <Section key={name} title={t(`groups.${name}`)}>
          {members.map((status) => (
            <SwipeToDelete
              key={status.task.id}
              onDelete={() => deleteTask(status.task.id, status.task.title)}
            >
              <TaskRow status={status} onPress={() => onEdit(status.task)} />
            </SwipeToDelete>
          ))}
        </Section>
      ))}
    </>
  );
}
