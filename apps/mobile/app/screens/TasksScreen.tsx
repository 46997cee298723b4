import type { Task } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { Screen } from '@/components/Screen';
import { useEditor } from '@/components/use-editor';
import { TaskList } from '@/features/tasks/TaskList';
import { TaskSheet } from '@/features/tasks/TaskSheet';

export function TasksScreen(): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const editor = useEditor<Task>();
  return (
    <Screen title={t('common:screens.Tasks')} add={{ label: t('add'), onPress: editor.open }}>
      <TaskList onEdit={editor.open} />
      <AfterFirstPaint>
        <TaskSheet key={editor.key} {...editor.props} />
      </AfterFirstPaint>
    </Screen>
  );
}
