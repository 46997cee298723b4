import {
  lineageOf,
  MAX_NOTES,
  withNotesBack,
  type CheckIn,
  type ReplacedCheckIn,
} from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { toastError } from '@/components/Toast';
import { colors } from '@/constants/tokens';
import { useRecordStore } from '@/data/records';
import { moodLook } from '@/features/check-in/moods';
import { checkInEdit } from '@/features/check-in/save-check-in';
import { scoreText } from '@/locales/format';
import { DayNotes } from './DayNotes';
import { usePastName } from './use-past-name';

/** A check-in that another device replaced unseen, with the way to bring back what was written in it. */
export function ReplacedVersion({
  replaced,
  standing,
}: {
  replaced: ReplacedCheckIn;
  standing: CheckIn;
}): ReactElement {
  const { t } = useTranslation('history');
  const store = useRecordStore();
  const areaName = usePastName('areas', ({ name }) => name);
  const missing = {
    wins: replaced.wins.filter((line) => !standing.wins.includes(line)),
    mistakes: replaced.mistakes.filter((line) => !standing.mistakes.includes(line)),
  };
  const wins = withNotesBack(standing.wins, replaced.wins);
  const mistakes = withNotesBack(standing.mistakes, replaced.mistakes);
  const canBringBack =
    wins.length > standing.wins.length || mistakes.length > standing.mistakes.length;
  const bringBack = (): void =>
    void store
      .write(
        checkInEdit(store, standing.date, { wins, mistakes, seenVersions: lineageOf(standing) }),
      )
      .catch(toastError);
  return (
    <Card title={t('replaced')}>
      <Text variant="caption">
        {t('replacedMessage', {
          score: scoreText(replaced.overallScore),
          mood: moodLook(replaced.mood).label,
        })}
      </Text>
      <Text variant="caption" color={colors.textSoft}>
        {replaced.scores.map(({ areaId, score }) => `${areaName(areaId)} ${score}`).join(' · ')}
      </Text>
      <DayNotes checkIn={missing} />
      {canBringBack && (
        <Button compact icon="rotate-ccw" label={t('bringBack')} onPress={bringBack} />
      )}
      {!canBringBack && missing.wins.length + missing.mistakes.length > 0 && (
        <Notice icon="info" message={t('partlyBack', { max: MAX_NOTES })} />
      )}
    </Card>
  );
}
