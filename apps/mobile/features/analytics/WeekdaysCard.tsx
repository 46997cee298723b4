import { addDays, formatDate, startOfWeek, WEEKDAYS_IN_ORDER, type LocalDate } from '@habit/core';
import {
  MIN_WEEKDAY_DAYS,
  MIN_WEEKDAY_SAMPLES,
  RANGE_DAYS,
  spanEnding,
  weakestWeekday,
  weekdayAverages,
  within,
  type WeekdayAverage,
} from '@habit/core/analytics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Columns, type Column } from '@/components/Columns';
import { Notice } from '@/components/Notice';
import { colors } from '@/constants/tokens';
import { dateText, scoreText } from '@/locales/format';
import { Footnote } from './Footnote';
import type { ScoresProps } from './scores-props';

export function WeekdaysCard({ history, range, span }: ScoresProps): ReactElement {
  const { t } = useTranslation('analytics');
  const widened = RANGE_DAYS[range] < MIN_WEEKDAY_DAYS;
  const checkIns = within(history, widened ? spanEnding(span.to, MIN_WEEKDAY_DAYS) : span);
  const averages = weekdayAverages(checkIns);
  const lowest = weakestWeekday(checkIns);
  const even = lowest && averages.every(({ average }) => average === lowest.average);
  const weakest = even ? undefined : lowest;
  // Such a day can be lower than the weakest, which would look like a mistake.
  const isLeftOut = ({ samples }: WeekdayAverage): boolean =>
    weakest !== undefined && samples > 0 && samples < MIN_WEEKDAY_SAMPLES;

  const dateOn = (weekday: number): LocalDate =>
    addDays(
      startOfWeek(span.to),
      WEEKDAYS_IN_ORDER.findIndex((each) => each === weekday),
    );
  const inWords = ({ weekday, average }: WeekdayAverage): { day: string; average: string } => ({
    day: formatDate(dateOn(weekday), t('dates.weekday')),
    average: scoreText(average),
  });

  function columnFor(day: WeekdayAverage): Column {
    const marked = day.weekday === weakest?.weekday;
    const wording = marked ? 'spokenWeakest' : day.samples > 0 ? 'spoken' : 'spokenNone';
    return {
      key: String(day.weekday),
      label: dateText(dateOn(day.weekday), 'weekday'),
      value: day.average,
      spokenLabel: t(`weekdays.${wording}`, inWords(day)),
      color: marked ? colors.orange : isLeftOut(day) ? colors.border : colors.outline,
      emphasised: marked,
    };
  }

  return (
    <Card title={t('weekdays.title')}>
      <Columns columns={averages.map(columnFor)} max={100} height={96} />
      {weakest ? (
        <Notice
          icon="trending-down"
          tone="orange"
          message={t('weekdays.weakest', inWords(weakest))}
        />
      ) : (
        <Footnote>{t(even ? 'weekdays.even' : 'weekdays.tooFew')}</Footnote>
      )}
      {averages.some(isLeftOut) && <Footnote>{t('weekdays.leftOut')}</Footnote>}
      {widened && (
        <Footnote>
          {t('weekdays.widened', { days: MIN_WEEKDAY_DAYS, to: dateText(span.to, 'short') })}
        </Footnote>
      )}
    </Card>
  );
}
