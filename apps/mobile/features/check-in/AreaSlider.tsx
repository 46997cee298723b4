import { defaultAreaOf, TOP_SCORE, type AreaQuestion, type LocalDate } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Emoji } from '@/components/Emoji';
import { FieldError } from '@/components/FieldError';
import { Box } from '@/components/plain';
import { Slider } from '@/components/slider/Slider';
import { Inline } from '@/components/Stack';
import { Text } from '@/components/Text';
import { colors, space } from '@/constants/tokens';
import { useRecordsById } from '@/data/records';
import { useAnswer, useChangeAnswers } from './use-draft';

interface AreaSliderProps extends Pick<AreaQuestion, 'areaId' | 'target'> {
  date: LocalDate;
  previous: number | undefined;
  /** Saving was tried, so no answer is an error. */
  required: boolean;
}

export function AreaSlider({
  date,
  areaId,
  target,
  previous,
  required,
}: AreaSliderProps): ReactElement {
  const { t } = useTranslation('checkIn');
  const area = useRecordsById('areas').get(areaId);
  const value = useAnswer(date, ({ scores }) => scores[areaId]);
  const change = useChangeAnswers(date);
  const name = area?.name ?? t('unknownArea');
  const hint = defaultAreaOf(areaId)?.key;
  const missing = required && value === undefined;
  const reached = value !== undefined && value >= target;
  const spoken = { value: value ?? t('unanswered'), target };
  return (
    <Card style={[styles.card, missing && styles.missing]}>
      <Inline gap="md" style={styles.heading}>
        {area?.emoji ? <Emoji>{area.emoji}</Emoji> : null}
        <Box style={styles.name}>
          <Text variant="row">{name}</Text>
          {missing ? (
            <FieldError message={t('missing.area')} />
          ) : (
            hint && (
              <Text variant="caption" color={colors.textSoft}>
                {t(`hints.${hint}`)}
              </Text>
            )
          )}
        </Box>
        <Box aria-hidden>
          {/* This holds the place, so that a new value lays out no other card again. */}
          <Text variant="heading" style={styles.widest}>
            00
          </Text>
          <Text
            variant="heading"
            color={value === undefined ? colors.textMuted : reached ? colors.green : colors.text}
            style={styles.value}
          >
            {value ?? '–'}
          </Text>
        </Box>
      </Inline>
      <Slider
        label={name}
        min={0}
        max={TOP_SCORE}
        value={value}
        target={target}
        previous={previous}
        color={reached ? colors.green : colors.accent}
        spokenValue={
          previous === undefined
            ? t('spokenScore', spoken)
            : t('spokenScoreWithLast', { ...spoken, previous })
        }
        onChange={(score) => change(({ scores }) => ({ scores: { ...scores, [areaId]: score } }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: space.sm, paddingTop: 10, paddingBottom: space.xs },
  missing: { borderColor: colors.accent },
  heading: { paddingHorizontal: 6 },
  name: { flex: 1 },
  widest: { opacity: 0 },
  value: { position: 'absolute', right: 0 },
});
