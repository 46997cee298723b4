import type { Task } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { useEditor } from '@/components/use-editor';
import { TaskRow } from '@/features/tasks/TaskRow';
import { TaskSheet } from '@/features/tasks/TaskSheet';
import { useTaskStatuses } from '@/features/tasks/use-task-statuses';

export function AreaTasks({ areaId }: { areaId: string }): ReactElement {
  const { t } = useTranslation(['areas', 'tasks']);
  const editor = useEditor<Task>();
  const statuses = useTaskStatuses().filter(({ task }) => task.areaId === areaId);
  return (
    <Section
      title={t('tasks')}
      aside={
        <Button compact variant="link" icon="plus" label={t('tasks:add')} onPress={editor.open} />
      }
    >
      {statuses.map((status) => (
        <TaskRow key={status.task.id} status={status} onPress={() => editor.open(status.task)} />
      ))}
      <TaskSheet key={editor.key} {...editor.props} areaId={areaId} />
    </Section>
  );
}
