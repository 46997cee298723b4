import type { Goal } from '@habit/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Row, type RowProps } from '@/components/Row';
import { Inline, Stack } from '@/components/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/tokens';
import { useVisionImage } from './use-vision-image';
import { VisionImage } from './VisionImage';

interface GoalRowProps extends Pick<RowProps, 'icon' | 'actions' | 'onPress'> {
  goal: Goal;
  tag?: ReactNode;
}

export function GoalRow({ goal, tag, ...row }: GoalRowProps): ReactElement {
  const { t } = useTranslation('goals');
  const { uri, pickedAt, fault } = useVisionImage(goal.imagePath);
  // The row's own button serves keyboards and screen readers.
  const image = uri !== undefined && (
    <Pressable accessible={false} tabIndex={-1} onPress={row.onPress} style={styles.image}>
      <VisionImage uri={uri} />
    </Pressable>
  );
  return (
    <Row title={goal.title} footer={image} {...row}>
      {goal.why !== '' && (
        <Text variant="caption" color={colors.textSoft} numberOfLines={3}>
          {goal.why}
        </Text>
      )}
      {tag || pickedAt || fault ? (
        <Stack style={styles.details}>
          {fault && (
            <Text role="alert" variant="caption" color={colors.orange}>
              {t('image.refused', { reason: t(`image.faults.${fault}`) })}
            </Text>
          )}
          {tag || pickedAt ? (
            <Inline wrap>
              {tag}
              {pickedAt !== undefined && <Tag label={t('image.waiting')} />}
            </Inline>
          ) : null}
        </Stack>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  details: { paddingVertical: space.xs },
  image: { padding: 14, paddingTop: space.xs },
});
