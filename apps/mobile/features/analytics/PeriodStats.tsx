import { addDays, scoreChange } from '@habit/core';
import { averageOf, extremes, RANGE_DAYS, spanEnding, within } from '@habit/core/analytics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatTiles } from '@/components/StatTiles';
import { colors } from '@/constants/tokens';
import { changeText, dateText, scoreText } from '@/locales/format';
import type { ScoresProps } from './scores-props';

export function PeriodStats({ history, range, span }: ScoresProps): ReactElement {
  const { t } = useTranslation('analytics');
  const days = RANGE_DAYS[range];
  const shown = within(history, span);
  const average = averageOf(shown)!;
  const before = averageOf(within(history, spanEnding(addDays(span.from, -1), days)));
  const { highest } = extremes(shown);
  return (
    <StatTiles
      stats={[
        {
          label: t('stats.average'),
          value: scoreText(average),
          note:
            before === null
              ? t('stats.outOf')
              : t('stats.change', { change: changeText(scoreChange(average, before)) }),
        },
        {
          label: t('stats.checkIns'),
          value: String(shown.length),
          color: colors.accent,
          note: t('stats.ofDays', { days }),
        },
        {
          label: t('stats.best'),
          value: scoreText(highest.overallScore),
          color: colors.green,
          note: dateText(highest.date, 'day'),
        },
      ]}
    />
  );
}
