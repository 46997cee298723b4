import { ruleSchema, type Rule } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, useSchemaForm } from '@/components/form';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { SheetActions } from '@/components/SheetActions';
import { useDeleteRecord } from '@/components/use-delete-record';
import type { EditorProps } from '@/components/use-editor';
import { useSheetAction } from '@/components/use-sheet-action';
import { newId } from '@/data/new-id';
import { useRecordStore } from '@/data/records';
import { useLimit } from '@/features/pro/use-limit';

const ruleForm = ruleSchema.pick({ text: true });

export function RuleSheet({ item: rule, open, onClose }: EditorProps<Rule>): ReactElement {
  const { t } = useTranslation(['rules', 'common']);
  const store = useRecordStore();
  const deleteRule = useDeleteRecord('rules', t('common:historyStays'));
  const { limit, readOnly } = useLimit('rules');
  const form = useSchemaForm(ruleForm, { text: rule?.text ?? '' });
  const locked = rule !== undefined && readOnly.has(rule.id);
  const write = (fields: Partial<Rule>): Promise<void> =>
    store.write({ kind: 'rules', id: rule?.id ?? newId(), fields });
  const archive = {
    label: t('common:archive'),
    icon: 'archive' as const,
    onPress: useSheetAction(
      form,
      (changed) => write({ ...changed, active: false, archivedOverLimit: false }),
      onClose,
    ),
  };
  return (
    <FormSheet
      open={open}
      title={t(rule ? 'rule.edit' : 'rule.add')}
      form={form}
      disabled={locked}
      onSave={write}
      onClose={onClose}
    >
      {locked && (
        <Notice icon="lock" tone="orange" message={t('common:limits.readOnlyReason', { limit })} />
      )}
      <FormField
        control={form.control}
        name="text"
        label={t('rule.field')}
        placeholder={t('rule.example')}
        multiline
        autoFocus={!rule}
        readOnly={locked}
      />
      {rule && (
        <SheetActions
          other={rule.active ? archive : undefined}
          onDelete={() => deleteRule(rule.id, rule.text)}
          onClose={onClose}
        />
      )}
    </FormSheet>
  );
}
