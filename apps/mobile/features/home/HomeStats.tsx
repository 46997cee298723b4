import { streaks, thirtyDayAverage } from '@habit/core';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatTiles } from '@/components/StatTiles';
import { colors } from '@/constants/tokens';
import { useScores } from '@/data/records';
import { useToday } from '@/data/today';
import { scoreText } from '@/locales/format';

export function HomeStats(): ReactElement {
  const { t } = useTranslation('home');
  // Ten years of dates are counted just after a new score is drawn, not before.
  const scores = useDeferredValue(useScores());
  const today = useToday();
  const { current, best } = streaks(scores, today);
  return (
    <StatTiles
      stats={[
        {
          label: t('streak'),
          value: String(current),
          note: t('days', { count: current }),
          color: current > 0 ? colors.accent : colors.text,
        },
        { label: t('best'), value: String(best), note: t('days', { count: best }) },
        {
          label: t('average'),
          value: scoreText(thirtyDayAverage(scores, today)),
          note: t('averageNote'),
        },
      ]}
    />
  );
}
