import { inAreaOrder, type Area } from '@habit/core';
import { isNameTaken } from '@habit/core/area-form';
import { RESTORED } from '@habit/core/area-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { toastError } from '@/components/Toast';
import { space } from '@/constants/tokens';
import { useActiveAreas, useRecords, useRecordStore } from '@/data/records';
import { useLimit } from '@/features/pro/use-limit';

export interface AreaHandlers {
  onEdit: (area: Area) => void;
  /** It can't be restored as it is, since an active area has its name. */
  onNameClash: (area: Area) => void;
}

export function ArchivedAreas({
  onEdit,
  onNameClash,
  onDelete,
}: AreaHandlers & { onDelete: (area: Area) => void }): ReactElement | null {
  const { t } = useTranslation(['areas', 'common']);
  const store = useRecordStore();
  const active = useActiveAreas();
  const { ifRoom } = useLimit('areas');
  const archived = useRecords('areas')
    .filter((area) => area.archived)
    .sort(inAreaOrder);
  if (archived.length === 0) return null;

  function restore(area: Area): void {
    if (isNameTaken(area.name, active)) onNameClash(area);
    else store.write({ kind: 'areas', id: area.id, fields: RESTORED }).catch(toastError);
  }

  return (
    <Section title={t('archived')} style={styles.section}>
      {archived.map((area) => (
        <SwipeToDelete key={area.id} onDelete={() => onDelete(area)}>
          <Row
            dimmed
            emoji={area.emoji}
            title={area.name}
            subtitle={area.archivedOverLimit ? t('common:limits.archivedOverLimit') : undefined}
            actions={
              <Button
                compact
                variant="link"
                label={t('common:restore')}
                aria-label={t('common:restoreNamed', { name: area.name })}
                onPress={() => ifRoom(() => restore(area))}
              />
            }
            onPress={() => onEdit(area)}
          />
        </SwipeToDelete>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ section: { marginTop: space.lg } });
