import { create } from 'zustand';

/** Whether the device lets reminders ring; undefined until it has been asked. */
export const useRemindersAllowed = create<boolean | undefined>(() => undefined);
