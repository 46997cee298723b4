import { isEditable, type LocalDate } from '@habit/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSavedTick } from '@/components/SavedTick';
import { toast } from '@/components/Toast';
import { useRecordStore } from '@/data/records';
import { useToday } from '@/data/today';
import { CheckInForm } from '@/features/check-in/CheckInForm';
import { DateSwitch } from '@/features/check-in/DateSwitch';
import { useDateToOpen } from '@/features/check-in/use-date-to-open';
import { dateText, scoreText } from '@/locales/format';
import { backToTabs, type ScreenProps } from '../routes';

export function CheckInScreen({ route, navigation }: ScreenProps<'CheckIn'>): ReactElement {
  const { t } = useTranslation('checkIn');
  const store = useRecordStore();
  const today = useToday();
  const usual = useDateToOpen();
  const asked = route.params?.date;

  function open(): { asked: LocalDate | undefined; date: LocalDate; today: LocalDate } {
    const canOpen = asked && (isEditable(asked, today) || asked in store.drafts.state.getState());
    return { asked, date: canOpen ? asked : usual, today };
  }

  // Fixed when the form opens: midnight and travel don't move it.
  const [opened, setOpened] = useState(open);
  if (opened.asked !== asked) setOpened(open());
  const { date } = opened;

  function showScore(): void {
    backToTabs('Home');
    showSavedTick();
    if (date !== today)
      toast(
        t('savedYesterday', {
          day: dateText(date, 'day'),
          score: scoreText(store.state.getState().scores[date]),
        }),
      );
  }

  const dateSwitch = (
    <DateSwitch date={date} onChange={(next: LocalDate) => navigation.setParams({ date: next })} />
  );
  return (
    <CheckInForm
      key={date}
      date={date}
      today={opened.today}
      dateSwitch={dateSwitch}
      onSaved={showScore}
      onCancelled={navigation.goBack}
    />
  );
}
