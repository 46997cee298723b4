import type { CheckIn } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Bar } from '@/components/Bar';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/tokens';

export const KEPT_RATE_DAYS = 30;

/** How often a rule was kept lately. A day that left it unanswered counts neither way. */
export function KeptRate({
  ruleId,
  checkIns,
}: {
  ruleId: string;
  checkIns: CheckIn[];
}): ReactElement | null {
  const { t } = useTranslation('rules');
  const answers = checkIns.flatMap(({ rules }) =>
    rules.filter((answer) => answer.ruleId === ruleId),
  );
  if (answers.length === 0) return null;
  const kept = answers.filter((answer) => answer.kept).length;
  return (
    <Stack gap="xs" style={styles.rate}>
      <Text variant="caption" color={colors.textSoft}>
        {t('rule.kept', { kept, count: answers.length, days: KEPT_RATE_DAYS })}
      </Text>
      <Bar share={kept / answers.length} color={colors.green} />
    </Stack>
  );
}

const styles = StyleSheet.create({ rate: { marginBottom: space.xs } });
