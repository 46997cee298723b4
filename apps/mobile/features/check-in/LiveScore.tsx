import { answeredScores, overallScore, type AreaQuestion, type LocalDate } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Bar } from '@/components/Bar';
import { FieldError } from '@/components/FieldError';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, scalable } from '@/constants/tokens';
import { useRecordsById } from '@/data/records';
import { scoreText } from '@/locales/format';
import { findGap } from './find-gap';
import { useAnswer } from './use-draft';

interface LiveScoreProps {
  date: LocalDate;
  areas: AreaQuestion[];
  /** Saving was tried, so this also says what is still in the way. */
  required: boolean;
}

/** The overall score of the areas answered so far. */
export function LiveScore({ date, areas, required }: LiveScoreProps): ReactElement {
  const { t } = useTranslation('checkIn');
  const names = useRecordsById('areas');
  const answered = answeredScores(
    areas,
    useAnswer(
      date,
      useShallow(({ scores }) => scores),
    ),
  );
  const gap = useAnswer(
    date,
    useShallow((draft) => (required ? findGap(draft, areas) : undefined)),
  );
  const score = answered.length > 0 ? overallScore(answered) : null;
  const message =
    gap?.kind === 'areas'
      ? t('missing.areas', {
          count: gap.count,
          others: gap.count - 1,
          name: names.get(gap.place)?.name ?? t('unknownArea'),
        })
      : gap && t(`missing.${gap.kind}`);
  return (
    <Inline gap="md">
      <Text
        role="status"
        aria-label={t('liveScore', { score: scoreText(score) })}
        variant="figure"
        color={score === null ? colors.textMuted : colors.text}
        center
        style={styles.score}
      >
        {scoreText(score)}
      </Text>
      <Stack gap="xs" style={styles.detail}>
        {message ? (
          <FieldError message={message} />
        ) : (
          <Text variant="caption" color={colors.textSoft}>
            {answered.length < areas.length
              ? t('progress', { answered: answered.length, count: areas.length })
              : t('complete')}
          </Text>
        )}
        <Bar share={(score ?? 0) / 100} />
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ score: { minWidth: scalable(52) }, detail: { flex: 1 } });
