import type { Area } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ReorderableList } from '@/components/reorder/ReorderableList';
import { Section } from '@/components/Section';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { Text } from '@/components/Text';
import { useAfterFirstPaint } from '@/components/use-after-first-paint';
import { useDeleteRecord } from '@/components/use-delete-record';
import { colors, space } from '@/constants/tokens';
import { useActiveAreas } from '@/data/records';
import { NoAreas } from '@/features/home/NoAreas';
import { useLimit } from '@/features/pro/use-limit';
import { ArchivedAreas, type AreaHandlers } from './ArchivedAreas';
import { AreaRow } from './AreaRow';
import { shareText } from './share-text';
import { useReorder } from './use-reorder';

export function AreaList({ onEdit, onNameClash }: AreaHandlers): ReactElement {
  const { t } = useTranslation('areas');
  const areas = useActiveAreas();
  const reorder = useReorder();
  const deleteArea = useDeleteRecord('areas', t('deleteMessage'));
  const { usage, readOnly } = useLimit('areas');
  const painted = useAfterFirstPaint();
  const weights = areas.map(({ weight }) => weight);
  const onDelete = (area: Area): Promise<boolean> => deleteArea(area.id, area.name);

  const header =
    areas.length > 0 ? (
      <Section title={t('active')} aside={usage} style={styles.header} />
    ) : (
      <NoAreas />
    );
  const footer = (
    <>
      {areas.length > 0 && (
        <Text variant="caption" color={colors.textMuted}>
          {t('legend')}
        </Text>
      )}
      <ArchivedAreas {...{ onEdit, onNameClash, onDelete }} />
    </>
  );
  return (
    <ReorderableList
      items={areas}
      header={header}
      footer={footer}
      onReorder={reorder}
      renderRow={(area, drag) => (
        <SwipeToDelete onDelete={() => onDelete(area)}>
          <AreaRow
            area={area}
            share={shareText(area.weight, weights)}
            readOnly={readOnly.has(area.id)}
            withBars={painted}
            drag={drag}
            onPress={() => onEdit(area)}
          />
        </SwipeToDelete>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.sm } });
