import { addDays, lastDates } from '@habit/core';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { toast } from '@/components/Toast';
import { useProfile } from '@/data/member';
import { useRecordState, useRecordStore } from '@/data/records';
import { useSession } from '@/data/session';
import { useDay, useToday } from '@/data/today';
import { reminderScheduler } from '@/device/ReminderScheduler';
import { deviceTimeZone } from '@/device/time-zone';
import { openCheckIn } from './open-check-in';
import { useRemindersAllowed } from './permission';

function report(error: unknown): void {
  console.warn('The reminders were not updated', error);
  toast(t('reminders:failed'));
}

/** Keeps this device's reminders in line with the member's settings and check-ins. */
export function useReminders(): void {
  const store = useRecordStore();
  const { remindersOn, reminderTime } = useProfile();
  const today = useToday();
  // Tomorrow can have a check-in too, after flying west.
  const openDates = lastDates(addDays(today, 1), 3);
  const checkedIn = useRecordState(
    useShallow(({ scores }) => openDates.filter((date) => date in scores)),
  );
  // The day is looked at every minute, and so then is the zone.
  const zone = useDay(() => remindersOn && deviceTimeZone());
  const asked = useRef(false);

  useEffect(() => {
    if (!remindersOn) {
      asked.current = false;
      reminderScheduler.cancel().catch(report);
      return;
    }
    let current = true;
    async function update(): Promise<void> {
      const ask = !asked.current;
      asked.current = true;
      const allowed = await reminderScheduler.isAllowed({ ask });
      if (!current) return;
      useRemindersAllowed.setState(allowed);
      await (allowed
        ? reminderScheduler.schedule(reminderTime, checkedIn)
        : reminderScheduler.cancel());
    }
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') update().catch(report);
    });
    update().catch(report);
    return () => {
      current = false;
      subscription.remove();
    };
  }, [remindersOn, reminderTime, checkedIn, today, zone]);

  useEffect(() => reminderScheduler.onTap(openCheckIn), []);

  useEffect(
    () => () => {
      // Android also unmounts the app when it is closed, and then the reminders must stay.
      if (useSession.getState().store !== store) reminderScheduler.cancel().catch(report);
    },
    [store],
  );
}
