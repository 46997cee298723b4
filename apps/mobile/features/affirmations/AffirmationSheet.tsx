import { affirmationSchema, type Affirmation } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, useSchemaForm } from '@/components/form';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { SheetActions } from '@/components/SheetActions';
import { useDeleteRecord } from '@/components/use-delete-record';
import type { EditorProps } from '@/components/use-editor';
import { useIsPro } from '@/data/member';
import { newId } from '@/data/new-id';
import { useRecordStore } from '@/data/records';

const affirmationForm = affirmationSchema.pick({ text: true });

export function AffirmationSheet({ item, open, onClose }: EditorProps<Affirmation>): ReactElement {
  const { t } = useTranslation('affirmations');
  const store = useRecordStore();
  const pro = useIsPro();
  const deleteAffirmation = useDeleteRecord('affirmations');
  const form = useSchemaForm(affirmationForm, { text: item?.text ?? '' });
  return (
    <FormSheet
      open={open}
      title={t(item ? 'edit' : 'add')}
      form={form}
      disabled={!pro}
      onSave={(fields) => store.write({ kind: 'affirmations', id: item?.id ?? newId(), fields })}
      onClose={onClose}
    >
      {!pro && <Notice icon="lock" tone="orange" message={t('locked')} />}
      <FormField
        control={form.control}
        name="text"
        label={t('field')}
        placeholder={t('example')}
        multiline
        autoFocus={!item}
      />
      {item && (
        <SheetActions onDelete={() => deleteAffirmation(item.id, item.text)} onClose={onClose} />
      )}
    </FormSheet>
  );
}
