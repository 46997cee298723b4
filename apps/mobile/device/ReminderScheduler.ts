import { localDateOf, type LocalDate } from '@habit/core';
import { planReminders } from '@habit/core/reminders';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { createQueue } from '@/data/queue';

const CHANNEL_ID = 'reminders';

export interface ReminderScheduler {
  /** Replaces all reminders with one a day at `HH:mm`, except for the dates already checked in. */
  schedule(time: string, checkedIn?: readonly LocalDate[]): Promise<void>;
  cancel(): Promise<void>;
  /** Whether reminders can ring. With `ask`, the system's question is shown if it still may be. */
  isAllowed(options: { ask: boolean }): Promise<boolean>;
  /** Hears of each tap on a reminder, the one that started the app too. Returns the way to stop. */
  onTap(listener: (date: LocalDate) => void): () => void;
}

// Without a handler, a reminder that comes while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 asks for permission only once a channel exists, and the user can turn the channel off. */
async function openChannel(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('reminders:toggle'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

/**
 * A daily trigger can't skip a day, so each day has its own. They are yearly ones because the system
 * reads those in its present zone, while Hermes keeps the zone that it started in.
 */
async function replaceReminders(time: string, checkedIn: readonly LocalDate[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { date, ringsOn } of planReminders(time, localDateOf(Date.now()), checkedIn)) {
    const clock = new Date(`${ringsOn}T${time}:00Z`);
    await Notifications.scheduleNotificationAsync({
      content: {
        title: t('reminders:notification.title'),
        body: t('reminders:notification.body'),
        sound: true,
        data: { date },
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.YEARLY,
        channelId: CHANNEL_ID,
        month: clock.getUTCMonth(),
        day: clock.getUTCDate(),
        hour: clock.getUTCHours(),
        minute: clock.getUTCMinutes(),
      },
    });
  }
}

const inTurn = createQueue();

export const reminderScheduler: ReminderScheduler = {
  schedule: (time, checkedIn = []) => inTurn(() => replaceReminders(time, checkedIn)),
  cancel: () => inTurn(Notifications.cancelAllScheduledNotificationsAsync),

  async isAllowed({ ask }) {
    const channelOpen = await openChannel();
    const { granted } = await (ask
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync());
    return granted && channelOpen;
  },

  onTap(listener) {
    function hear(response: Notifications.NotificationResponse | null): void {
      const date = response?.notification.request.content.data?.date;
      if (typeof date !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(date);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    hear(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
