import type { Task } from '@habit/core';
import { taskForm, typedTask } from '@habit/core/task-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, useSchemaForm } from '@/components/form';
import { FormSheet } from '@/components/FormSheet';
import { SheetActions } from '@/components/SheetActions';
import { useDeleteRecord } from '@/components/use-delete-record';
import type { EditorProps } from '@/components/use-editor';
import { useSheetAction } from '@/components/use-sheet-action';
import { newId } from '@/data/new-id';
import { useRecordStore } from '@/data/records';
import { useToday } from '@/data/today';
import { AreaField } from './AreaField';
import { RepeatField } from './RepeatField';

interface TaskSheetProps extends EditorProps<Task> {
  /** The area that a new task starts with. */
  areaId?: string;
}

export function TaskSheet({ item: task, areaId, open, onClose }: TaskSheetProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const store = useRecordStore();
  const today = useToday();
  const deleteTask = useDeleteRecord('tasks', t('common:historyStays'));
  const form = useSchemaForm(taskForm, typedTask(task, task?.areaId ?? areaId ?? null));
  const write = (fields: Partial<Task>): Promise<void> =>
    store.write(
      task
        ? { kind: 'tasks', id: task.id, fields }
        : { kind: 'tasks', id: newId(), fields: { ...fields, startDate: today } },
    );
  const pauseOrResume = useSheetAction(
    form,
    (changed) => write({ ...changed, active: !task?.active }),
    onClose,
  );
  return (
    <FormSheet
      open={open}
      title={t(task ? 'edit' : 'add')}
      form={form}
      onSave={write}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="title"
        label={t('title')}
        placeholder={t('titleExample')}
        autoFocus={!task}
      />
      <RepeatField control={form.control} task={task} />
      <AreaField control={form.control} />
      {task && (
        <SheetActions
          other={{
            label: t(task.active ? 'pause' : 'resume'),
            icon: task.active ? 'pause' : 'play',
            onPress: pauseOrResume,
          }}
          onDelete={() => deleteTask(task.id, task.title)}
          onClose={onClose}
        />
      )}
    </FormSheet>
  );
}
