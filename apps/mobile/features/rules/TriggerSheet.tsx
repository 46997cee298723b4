import { triggerSchema, type Trigger } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, useSchemaForm } from '@/components/form';
import { FormSheet } from '@/components/FormSheet';
import { SheetActions } from '@/components/SheetActions';
import { useDeleteRecord } from '@/components/use-delete-record';
import type { EditorProps } from '@/components/use-editor';
import { newId } from '@/data/new-id';
import { useRecordStore } from '@/data/records';

const triggerForm = triggerSchema.pick({ name: true, response: true });

export function TriggerSheet({ item: trigger, open, onClose }: EditorProps<Trigger>): ReactElement {
  const { t } = useTranslation(['rules', 'common']);
  const store = useRecordStore();
  const deleteTrigger = useDeleteRecord('triggers', t('common:historyStays'));
  const form = useSchemaForm(triggerForm, {
    name: trigger?.name ?? '',
    response: trigger?.response ?? '',
  });
  return (
    <FormSheet
      open={open}
      title={t(trigger ? 'trigger.edit' : 'trigger.add')}
      form={form}
      onSave={(fields) => store.write({ kind: 'triggers', id: trigger?.id ?? newId(), fields })}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('trigger.name')}
        placeholder={t('trigger.nameExample')}
        autoFocus={!trigger}
      />
      <FormField
        control={form.control}
        name="response"
        label={t('trigger.response')}
        placeholder={t('trigger.responseExample')}
        hint={t('trigger.responseHint')}
        multiline
      />
      {trigger && (
        <SheetActions onDelete={() => deleteTrigger(trigger.id, trigger.name)} onClose={onClose} />
      )}
    </FormSheet>
  );
}
