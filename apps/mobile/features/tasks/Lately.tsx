import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/components/plain';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, radius } from '@/constants/tokens';

/** A full dot for each of the last times that a task was done, and a ring for each that it wasn't. */
export function Lately({ outcomes }: { outcomes: boolean[] }): ReactElement | null {
  const { t } = useTranslation('tasks');
  if (outcomes.length === 0) return null;
  const done = outcomes.filter(Boolean).length;
  return (
    <Inline wrap style={styles.lately}>
      <Box style={styles.dots}>
        {outcomes.map((wasDone, index) => (
          <Box key={index} style={[styles.dot, wasDone && styles.done]} />
        ))}
      </Box>
      <Text variant="caption" color={colors.textSoft}>
        {t('lately', { done, total: outcomes.length })}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  lately: { flexShrink: 1, rowGap: 2 },
  dots: { flexDirection: 'row', gap: 3 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  done: { borderColor: colors.green, backgroundColor: colors.green },
});
