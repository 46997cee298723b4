import { moved } from '@habit/core/area-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors } from '@/constants/tokens';
import { useActiveAreas } from '@/data/records';
import { useReorder } from './use-reorder';

/** The buttons that do what dragging does. A move is saved at once. */
export function AreaPosition({ areaId }: { areaId: string }): ReactElement | null {
  const { t } = useTranslation('areas');
  const areas = useActiveAreas();
  const reorder = useReorder();
  const index = areas.findIndex(({ id }) => id === areaId);
  if (index < 0 || areas.length < 2) return null;

  const moveButton = (direction: 'up' | 'down', to: number): ReactElement => (
    <IconButton
      icon={`arrow-${direction}`}
      label={t(`position.${direction}`)}
      disabled={!areas[to]}
      onPress={() => reorder(moved(areas, index, to))}
    />
  );
  const controls = (
    <Inline gap="xs">
      <Text role="status" variant="caption" color={colors.textSoft}>
        {t('position.place', { place: index + 1, total: areas.length })}
      </Text>
      {moveButton('up', index - 1)}
      {moveButton('down', index + 1)}
    </Inline>
  );
  return <Section title={t('position.title')} aside={controls} />;
}
