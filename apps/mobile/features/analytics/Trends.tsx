import { scoresUntil, within } from '@habit/core/analytics';
import type { ReactElement } from 'react';
import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { datedRecords, recordsById } from '@/data/store/selectors';
import { useToday } from '@/data/today';
import { Breakdowns } from './Breakdowns';
import { NoTrends } from './NoTrends';
import { PeriodPicker } from './PeriodPicker';
import { PeriodStats } from './PeriodStats';
import { ScoreCard } from './ScoreCard';
import { usePeriod } from './use-period';
import { useRecordsInView } from './use-records-in-view';

export function Trends(): ReactElement {
  const records = useRecordsInView();
  const today = useToday();
  const period = usePeriod();
  const { range, span } = period;
  const history = scoresUntil(records.scores, today);
  const scores = { history, range, span };
  const count = within(history, span).length;
  const checkIns = datedRecords(records, 'checkIns', span.from, span.to);
  // Scores are all there from the start, but the check-ins of older months follow.
  const complete = records.historyLoaded || checkIns.length === count;
  return (
    <>
      <PeriodPicker period={period} hasEarlier={(history[0]?.date ?? today) < span.from} />
      {count === 0 ? (
        <NoTrends current={period.current} />
      ) : (
        <>
          <PeriodStats {...scores} />
          <ScoreCard {...scores} />
          <AfterFirstPaint>
            <Breakdowns
              {...scores}
              checkIns={complete ? checkIns : undefined}
              areas={recordsById(records, 'areas')}
              triggers={recordsById(records, 'triggers')}
            />
          </AfterFirstPaint>
        </>
      )}
    </>
  );
}
