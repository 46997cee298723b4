import { mostToGain, type CheckIn } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { Stack } from '@/components/Stack';
import { StatTiles } from '@/components/StatTiles';
import { colors } from '@/constants/tokens';
import { moodLook } from '@/features/check-in/moods';
import { scoreText } from '@/locales/format';
import { usePastName } from './use-past-name';

export function DaySummary({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { t } = useTranslation(['history', 'checkIn']);
  const areaName = usePastName('areas', ({ name }) => name);
  const gain = mostToGain(checkIn.scores);
  const mood = moodLook(checkIn.mood);
  const counted = checkIn.scores.filter((area) => area.counted);
  const reached = counted.filter(({ score, target }) => score >= target).length;
  return (
    <Stack>
      <StatTiles
        stats={[
          {
            label: t('score'),
            value: scoreText(checkIn.overallScore),
            note: t('outOf', { count: 100 }),
            color: colors.accent,
          },
          {
            label: t('onTarget'),
            value: String(reached),
            note: t('outOf', { count: counted.length }),
          },
          { label: t('checkIn:mood'), value: mood.emoji, note: mood.label },
        ]}
      />
      {gain ? (
        <Notice
          icon="target"
          tone="blue"
          message={t('mostToGain', {
            name: areaName(gain.areaId),
            target: gain.target,
            points: scoreText(gain.lost),
          })}
        />
      ) : (
        <Notice icon="award" tone="green" message={t('allOnTarget')} />
      )}
    </Stack>
  );
}
