import type { Area } from '@habit/core';
import { areaForm, asTyped, changedFields, NEW_AREA, type AreaFields } from '@habit/core/area-form';
import { orderAfter, RESTORED } from '@habit/core/area-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '@/components/form';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import { SheetActions } from '@/components/SheetActions';
import { Stack } from '@/components/Stack';
import { toast } from '@/components/Toast';
import { useDeleteRecord } from '@/components/use-delete-record';
import type { EditorProps } from '@/components/use-editor';
import { useSheetAction } from '@/components/use-sheet-action';
import { newId } from '@/data/new-id';
import { useActiveAreas, useRecords, useRecordStore } from '@/data/records';
import { useLimit } from '@/features/pro/use-limit';
import { AreaFormFields } from './AreaFormFields';
import { AreaPosition } from './AreaPosition';
import { AreaTasks } from './AreaTasks';
import { AreaWeek } from './AreaWeek';

interface AreaSheetProps extends EditorProps<Area> {
  /** Saving restores the area, which an active one's name had kept archived. */
  restoring?: boolean;
}

export function AreaSheet({ item: area, open, restoring, onClose }: AreaSheetProps): ReactElement {
  const { t } = useTranslation(['areas', 'common']);
  const store = useRecordStore();
  const all = useRecords('areas');
  const [id] = useState(() => area?.id ?? newId());
  const others = useActiveAreas().filter((other) => other.id !== id);
  const deleteArea = useDeleteRecord('areas', t('deleteMessage'));
  const { limit, readOnly } = useLimit('areas');
  const locked = readOnly.has(id);
  const staysArchived = area?.archived && !restoring;
  const form = useSchemaForm(areaForm(staysArchived ? [] : others), asTyped(area ?? NEW_AREA));

  async function save(values: AreaFields | undefined, more?: Partial<Area>): Promise<void> {
    const fields = area
      ? { ...(values && changedFields(area, values)), ...more }
      : { ...values, order: orderAfter(all) };
    if (Object.keys(fields).length > 0) await store.write({ kind: 'areas', id, fields });
  }

  const archive = useSheetAction(
    form,
    async (changed) => {
      await save(changed, { archived: true, archivedOverLimit: false });
      toast(t('archivedToast'));
    },
    onClose,
  );

  return (
    <FormSheet
      open={open}
      title={t(restoring ? 'restore' : area ? 'edit' : 'add')}
      form={form}
      disabled={locked}
      saveLabel={restoring ? t('common:restore') : undefined}
      onSave={(values) => save(values, restoring ? RESTORED : undefined)}
      onClose={onClose}
    >
      {locked && (
        <Notice icon="lock" tone="orange" message={t('common:limits.readOnlyReason', { limit })} />
      )}
      {restoring && <Notice icon="info" tone="orange" message={t('restoreClash')} />}
      <AreaFormFields
        control={form.control}
        otherWeights={staysArchived ? undefined : others.map(({ weight }) => weight)}
        autoFocus={!area || restoring === true}
        disabled={locked}
      />
      {area && !restoring && (
        <>
          <AreaWeek area={area} />
          <Stack>
            <AreaTasks areaId={id} />
            <AreaPosition areaId={id} />
          </Stack>
          <SheetActions
            other={
              area.archived
                ? undefined
                : { label: t('common:archive'), icon: 'archive', onPress: archive }
            }
            onDelete={() => deleteArea(id, area.name)}
            onClose={onClose}
          />
        </>
      )}
    </FormSheet>
  );
}
