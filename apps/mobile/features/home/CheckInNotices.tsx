import { addDays, streakToRepair, type LocalDate } from '@habit/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Notice } from '@/components/Notice';
import { useRecordStore, useScores } from '@/data/records';
import { useToday } from '@/data/today';
import { dateText } from '@/locales/format';
import { useMainDate } from './use-main-date';

/** Days other than the button's that want attention: a streak to save, and drafts left behind. */
export function CheckInNotices(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const usual = useMainDate();
  const scores = useScores();
  const repaired = usual === yesterday ? null : streakToRepair(scores, today);
  const drafts = useStore(useRecordStore().drafts.state, useShallow(Object.keys));
  const leftBehind = drafts.filter((date) => date !== usual && !(repaired && date === yesterday));
  const open = (date: LocalDate) => () => navigation.navigate('CheckIn', { date });
  return (
    <>
      {repaired !== null && (
        <Notice
          icon="zap"
          tone="orange"
          message={t('repair', { count: repaired })}
          action={{ label: t('repairAction'), onPress: open(yesterday) }}
        />
      )}
      {leftBehind.map((date) => (
        <Notice
          key={date}
          icon="edit-3"
          tone="blue"
          message={t('draft', { day: dateText(date, 'day') })}
          action={{ label: t('draftAction'), onPress: open(date) }}
        />
      ))}
    </>
  );
}
