import { goalSchema, toStamp, type Goal } from '@habit/core';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormField, useSchemaForm } from '@/components/form';
import { FormSheet } from '@/components/FormSheet';
import { Row } from '@/components/Row';
import { SheetActions } from '@/components/SheetActions';
import { SwitchRow } from '@/components/SwitchRow';
import { Tag } from '@/components/Tag';
import { useDeleteRecord } from '@/components/use-delete-record';
import type { EditorProps } from '@/components/use-editor';
import { useSheetAction } from '@/components/use-sheet-action';
import { useIsPro } from '@/data/member';
import { newId } from '@/data/new-id';
import { useRecordStore } from '@/data/records';
import { usePaywall } from '@/features/pro/use-paywall';
import { ImageField } from './ImageField';
import { keepPicked } from './kept-images';
import { useToggleGoal } from './use-toggle-goal';

const goalForm = goalSchema
  .pick({ title: true, why: true, pinned: true })
  .extend({ picked: z.string().nullish() });

export function GoalSheet({ item: goal, open, onClose }: EditorProps<Goal>): ReactElement {
  const { t } = useTranslation(['goals', 'common']);
  const store = useRecordStore();
  const pro = useIsPro();
  const openPaywall = usePaywall();
  const deleteGoal = useDeleteRecord('goals');
  const toggleGoal = useToggleGoal();
  const [id] = useState(() => goal?.id ?? newId());
  const form = useSchemaForm(goalForm, {
    title: goal?.title ?? '',
    why: goal?.why ?? '',
    pinned: goal?.pinned ?? false,
  });
  const { field: pinned } = useController({ control: form.control, name: 'pinned' });
  const { field: image } = useController({ control: form.control, name: 'picked' });

  async function save({ picked, ...fields }: z.output<typeof goalForm>): Promise<void> {
    const imagePath =
      picked && (await keepPicked(store.userId, picked, toStamp(store.clock().now)));
    await store.write({
      kind: 'goals',
      id,
      fields: imagePath === undefined ? fields : { ...fields, imagePath },
    });
  }

  const toggle = useSheetAction(
    form,
    async (changed) => {
      if (changed) await save(changed);
      if (goal) await toggleGoal(goal);
    },
    onClose,
  );
  const showPro = useSheetAction(
    form,
    async (changed) => changed && save(changed),
    () => {
      onClose();
      openPaywall();
    },
  );

  return (
    <FormSheet
      open={open}
      title={t(goal ? 'edit' : 'add')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="title"
        label={t('title')}
        placeholder={t('titleExample')}
        autoFocus={!goal}
      />
      <FormField
        control={form.control}
        name="why"
        label={t('why')}
        placeholder={t('whyExample')}
        multiline
      />
      {pro ? (
        <ImageField
          savedPath={goal?.imagePath ?? null}
          picked={image.value}
          onChange={image.onChange}
        />
      ) : (
        <Row
          icon="lock"
          title={t('image.label')}
          subtitle={goal?.imagePath ? t('image.hidden') : undefined}
          trailing={<Tag tone="accent" label={t('common:pro')} />}
          onPress={showPro}
        />
      )}
      <SwitchRow
        icon="home"
        title={t('pin')}
        checked={pinned.value ?? false}
        onChange={pinned.onChange}
      />
      {goal && (
        <SheetActions
          other={{
            label: t(`toggle.${goal.status}`),
            icon: goal.status === 'active' ? 'check' : 'rotate-ccw',
            onPress: toggle,
          }}
          onDelete={() => deleteGoal(id, goal.title)}
          onClose={onClose}
        />
      )}
    </FormSheet>
  );
}
