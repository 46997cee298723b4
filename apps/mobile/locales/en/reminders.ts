export const reminders = {
  title: 'Reminder',
  toggle: 'Daily reminder',
  toggleHint: "Silent once you've checked in",
  time: 'Reminder time',
  phoneOnly: 'Reminders need the phone app. What you set here applies there.',
  denied: "Notifications are turned off for this app, so the reminder can't ring.",
  openSettings: "Open the phone's settings",
  failed: "The reminder couldn't be set. It will be tried again when you next open the app.",
  notification: { title: 'How did your day go?', body: 'Checking in takes under two minutes.' },
} as const;
