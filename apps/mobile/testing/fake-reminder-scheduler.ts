import type { LocalDate } from '@habit/core';
import type { ReminderScheduler } from '@/device/ReminderScheduler';

export type Call = ['schedule', string, readonly LocalDate[]] | ['cancel'] | ['ask'];

export interface FakeReminderScheduler extends ReminderScheduler {
  calls: Call[];
  allowed: boolean;
  /** Taps the reminder for a date, whether or not the app has started. */
  tap(date: LocalDate): void;
  reset(): void;
}

let listener: ((date: LocalDate) => void) | undefined;
let unheard: LocalDate | undefined;

/** Records what it is asked. Use it with `jest.mock('@/device/ReminderScheduler', …)`. */
export const reminderScheduler: FakeReminderScheduler = {
  calls: [],
  allowed: true,
  async schedule(time, checkedIn = []) {
    this.calls.push(['schedule', time, checkedIn]);
  },
  async cancel() {
    this.calls.push(['cancel']);
  },
  async isAllowed({ ask }) {
    if (ask) this.calls.push(['ask']);
    return this.allowed;
  },
  onTap(next) {
    listener = next;
    if (unheard) next(unheard);
    unheard = undefined;
    return () => (listener = undefined);
  },
  tap(date) {
    if (listener) listener(date);
    else unheard = date;
  },
  reset() {
    this.calls = [];
    this.allowed = true;
  },
};
