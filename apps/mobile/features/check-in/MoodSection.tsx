import type { LocalDate } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/Chip';
import { Emoji } from '@/components/Emoji';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { colors, radius, scalable, space } from '@/constants/tokens';
import { moodLook, MOODS } from './moods';
import { useAnswer, useChangeAnswers } from './use-draft';

export function MoodSection({
  date,
  required,
}: {
  date: LocalDate;
  required: boolean;
}): ReactElement {
  const { t } = useTranslation('checkIn');
  const chosen = useAnswer(date, ({ mood }) => mood);
  const change = useChangeAnswers(date);
  return (
    <Section title={t('mood')}>
      <Inline wrap role="radiogroup" aria-label={t('mood')}>
        {MOODS.map((mood) => (
          <Chip
            key={mood}
            role="radio"
            label={moodLook(mood).label}
            selected={mood === chosen}
            onPress={() => change(() => ({ mood }))}
            style={[styles.tile, required && chosen === undefined && styles.missing]}
          >
            <Emoji size={28}>{moodLook(mood).emoji}</Emoji>
          </Chip>
        ))}
      </Inline>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: scalable(48),
    flexDirection: 'column',
    gap: 2,
    paddingHorizontal: 0,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  missing: { borderColor: colors.accentText, borderStyle: 'dashed' },
});
