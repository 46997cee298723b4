import {
  DAY_MS,
  type defaultProfile,
  isProAt,
  PROFILE_ID,
  type Profile,
  type User,
} from '@habit/core';
import { useEffect, useState } from 'react';
import { useRecord, useRecordStore } from './records';
import { useSession } from './session';
import { useDay } from './today';

export function useUser(): User {
  const current = useSession((session) => session.user);
  // A screen can render once more while its member is being signed out.
  const [first] = useState(current!);
  return current ?? first;
}

/** Worked out on the device, so that Pro ends at the moment of expiry, offline too. */
export function useIsPro(): boolean {
  const user = useUser();
  const store = useRecordStore();
  const [checkedAt, setCheckedAt] = useState(() => store.clock().now);
  const pro = isProAt(user, checkedAt);
  useEffect(() => {
    if (!pro || !user.proExpiresAt) return;
    // A day at a time, as a timer overflows after 24 days.
    const wait = Math.min(Date.parse(user.proExpiresAt) - store.clock().now, DAY_MS);
    const timer = setTimeout(() => setCheckedAt(store.clock().now), wait);
    // Timers stand still while a device sleeps, but the day is looked at again on waking.
    const unsubscribe = useDay.subscribe(() => {
      const { now } = store.clock();
      if (!isProAt(user, now)) setCheckedAt(now);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [pro, user, checkedAt, store]);
  return pro;
}

type Settings = Pick<Profile, keyof typeof defaultProfile>;

/** Signing in tells the settings before the first sync brings their record. */
function useSettingsAtSignIn(): Settings {
  const { displayName, reminderTime, remindersOn } = useUser();
  return { displayName, reminderTime, remindersOn };
}

/** The member's settings. They are a record like any other, so they can be changed offline. */
export function useProfile(): Settings {
  const atSignIn = useSettingsAtSignIn();
  return useRecord('profiles', PROFILE_ID) ?? atSignIn;
}

/** Returns the way to change some of the settings, which keeps the others. */
export function useSaveProfile(): (changed: Partial<Settings>) => Promise<void> {
  const store = useRecordStore();
  const atSignIn = useSettingsAtSignIn();
  return (changed) =>
    store.write(
      // Being provisional, this is passed over once there is a record.
      { kind: 'profiles', id: PROFILE_ID, fields: { ...atSignIn, provisional: true } },
      { kind: 'profiles', id: PROFILE_ID, fields: changed },
    );
}
