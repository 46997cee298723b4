import { localDateOf, MINUTE_MS, SMALL_HOURS_END, type LocalDate } from '@habit/core';
import { AppState } from 'react-native';
import { create } from 'zustand';

interface Day {
  today: LocalDate;
  /** Before 04:00, when the evening before may still be what people mean. */
  smallHours: boolean;
}

export function readDay(): Day {
  const now = Date.now();
  return { today: localDateOf(now), smallHours: new Date(now).getHours() < SMALL_HOURS_END };
}

export const useDay = create<Day>(readDay);

export function useToday(): LocalDate {
  return useDay((day) => day.today);
}

/** Looks at the clock on each minute and on coming to the foreground. Returns the way to stop. */
export function followClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function look(): void {
    clearTimeout(timer);
    useDay.setState(readDay());
    timer = setTimeout(look, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  const subscription = AppState.addEventListener('change', look);
  look();
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
