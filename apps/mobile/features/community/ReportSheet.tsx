import { blockMember, flagComment, flagPost } from '@habit/contract/client';
import type { Content } from '@habit/contract/operations/community-shapes';
import type { TargetType } from '@habit/core/community';
import { optionalText } from '@habit/core/fields';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '@/components/Button';
import { confirm } from '@/components/Dialog';
import { FieldError } from '@/components/FieldError';
import { FormField, useSchemaForm } from '@/components/form';
import { FormSheet } from '@/components/FormSheet';
import { Section } from '@/components/Section';
import { Segments } from '@/components/Segments';
import { toast, toastError } from '@/components/Toast';
import type { EditorProps } from '@/components/use-editor';
import { useChange } from './use-change';

const REASONS = ['spam', 'abuse', 'harm', 'other'] as const;
const FLAG = { post: flagPost, comment: flagComment };
/** Leaves room in a report's text for the reason that goes before it. */
const details = optionalText(250);

export interface Target {
  targetType: TargetType;
  content: Content;
}

export function ReportSheet({ item, open, onClose }: EditorProps<Target>): ReactElement | null {
  const { t } = useTranslation('community');
  const change = useChange();
  const schema = z.object({ reason: z.enum(REASONS, t('report.chooseReason')), details });
  const form = useSchemaForm(schema, { details: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });
  if (!item) return null;
  const { targetType, content } = item;
  const name = content.authorName ?? t('nameless');

  async function report(values: z.output<typeof schema>): Promise<void> {
    const reason = [t(`report.reasons.${values.reason}`), values.details]
      .filter(Boolean)
      .join(': ');
    await change(FLAG[targetType](content.id, { reason }));
    toast(t('report.sent'));
  }

  async function block(): Promise<void> {
    const title = t('block.title', { name });
    if (!(await confirm({ title, message: t('block.message'), action: t('block.action') }))) return;
    await change(blockMember(content.authorId), ({ authorId }) => authorId === content.authorId);
    toast(t('block.done', { name }));
    onClose();
  }

  return (
    <FormSheet
      open={open}
      title={t(`${targetType}.report`)}
      form={form}
      saveLabel={t('report.send')}
      onSave={report}
      onClose={onClose}
    >
      <Section title={t('report.why')}>
        <Segments
          label={t('report.why')}
          options={REASONS.map((value) => ({ value, label: t(`report.reasons.${value}`) }))}
          value={field.value}
          onChange={field.onChange}
        />
        <FieldError message={fieldState.error?.message} />
      </Section>
      <FormField
        control={form.control}
        name="details"
        label={t('report.details')}
        hint={t('report.hint')}
        multiline
      />
      <Button
        compact
        variant="danger"
        icon="slash"
        label={t('block.named', { name })}
        onPress={() => block().catch(toastError)}
      />
    </FormSheet>
  );
}
