import type { ReminderScheduler } from './ReminderScheduler';

/** A browser can't ring while its page is closed. Settings says that reminders need the phone app. */
export const reminderScheduler: ReminderScheduler = {
  schedule: async () => {},
  cancel: async () => {},
  isAllowed: async () => false,
  onTap: () => () => {},
};
