import { addDays, mostToGain } from '@habit/core';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useDatedRecords, useRecordsById } from '@/data/records';
import { useToday } from '@/data/today';
import { scoreText } from '@/locales/format';

/** What the latest check-in says to do better: shown that night, and through the next day. */
export function FocusHint(): ReactElement | null {
  const { t } = useTranslation('home');
  const today = useToday();
  const latest = useDeferredValue(useDatedRecords('checkIns', addDays(today, -1), today)).at(-1);
  const gain = latest && mostToGain(latest.scores);
  const area = useRecordsById('areas').get(gain?.areaId ?? '');
  if (!latest || !gain || !area) return null;
  const values = {
    name: area.name,
    score: gain.score,
    target: gain.target,
    points: scoreText(gain.lost),
  };
  return (
    <Notice
      icon="target"
      message={t(latest.date === today ? 'focus.tomorrow' : 'focus.today', values)}
    />
  );
}
