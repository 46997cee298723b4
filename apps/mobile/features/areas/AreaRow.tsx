import type { Area } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Emoji } from '@/components/Emoji';
import { Box } from '@/components/plain';
import { DragHandle } from '@/components/reorder/DragHandle';
import { Inline } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, scalable, space } from '@/constants/tokens';
import { useAreaWeek } from './use-area-week';
import { WeekBars } from './WeekBars';

const BARS_HEIGHT = 26;

interface AreaRowProps {
  area: Area;
  share: string;
  readOnly: boolean;
  /** False for the list's first frame. */
  withBars: boolean;
  drag: (() => void) | undefined;
  onPress: () => void;
}

/** Unlike `Row`, its figures move under the name when large text needs the room. */
export function AreaRow({
  area,
  share,
  readOnly,
  withBars,
  drag,
  onPress,
}: AreaRowProps): ReactElement {
  const { t } = useTranslation(['areas', 'common']);
  const { days, summary } = useAreaWeek(area.id);
  return (
    <Card style={styles.row}>
      <Touchable onPress={onPress} style={styles.body} pressedStyle={styles.pressed}>
        <Emoji>{area.emoji}</Emoji>
        <Inline wrap style={styles.content}>
          <Box style={styles.words}>
            <Text variant="row" style={styles.name}>
              {area.name}
            </Text>
            <Text variant="caption" color={colors.textSoft}>
              {t('numbers', { target: area.target, weight: area.weight })}
            </Text>
            {readOnly && <Tag tone="orange" label={t('common:limits.readOnly')} />}
          </Box>
          {summary && (
            <Box role="img" aria-label={summary} style={styles.week}>
              {withBars && (
                <WeekBars days={days} target={area.target} height={BARS_HEIGHT} barWidth={4} />
              )}
            </Box>
          )}
          <Box role="img" aria-label={t('share', { share })}>
            <Text variant="row" style={styles.share}>
              {share}
            </Text>
          </Box>
        </Inline>
      </Touchable>
      <DragHandle drag={drag} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 0, padding: 0, borderRadius: radius.row },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.sunken },
  content: { flex: 1, rowGap: 2 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(88), gap: 2, alignItems: 'flex-start' },
  name: { maxWidth: '100%' },
  week: { width: 46, height: BARS_HEIGHT },
  share: { minWidth: scalable(36), textAlign: 'right' },
});
