import type { LocalDate } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { EmptyState, Loading } from '@/components/EmptyState';
import { useDatedRecords, useRecord } from '@/data/records';
import { DayHabits } from './DayHabits';
import { DayNotes } from './DayNotes';
import { DaySummary } from './DaySummary';
import { ReplacedVersion } from './ReplacedVersion';
import { ScoreBreakdown } from './ScoreBreakdown';
import { useWholeHistory } from './use-whole-history';

/** All that was recorded on one date. */
export function DayDetail({ date }: { date: LocalDate }): ReactElement {
  const { t } = useTranslation('history');
  const whole = useWholeHistory();
  const checkIn = useRecord('checkIns', date);
  const replaced = useDatedRecords('replacedCheckIns', date, date);
  if (!checkIn)
    return whole ? (
      <EmptyState icon="calendar" title={t('noCheckIn')} message={t('noCheckInMessage')} />
    ) : (
      <Loading />
    );
  return (
    <>
      <DaySummary checkIn={checkIn} />
      <ScoreBreakdown checkIn={checkIn} />
      <AfterFirstPaint>
        <DayNotes checkIn={checkIn} shareable />
        {replaced.map((version) => (
          <ReplacedVersion key={version.id} replaced={version} standing={checkIn} />
        ))}
        <DayHabits checkIn={checkIn} />
      </AfterFirstPaint>
    </>
  );
}
