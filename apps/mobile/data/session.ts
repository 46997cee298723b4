import type { User } from '@habit/core';
import { create } from 'zustand';
import { storage } from '@/device/storage';
import { removeUserData } from './storage';
import { readValue, writeValue } from './stored-value';
import { openRecordStore, type RecordStore } from './store/record-store';

const SESSION_KEY = 'session';

export interface Session {
  /** Kept here and not in the query cache, because the app must open offline with it. */
  user: User | null;
  store: RecordStore | null;
}

export const useSession = create<Session>(() => ({ user: null, store: null }));

async function become(user: User | null): Promise<void> {
  const { store } = useSession.getState();
  if (user && store?.userId === user.id) return useSession.setState({ user });
  useSession.setState({ user, store: user && (await openRecordStore(storage, user.id)) });
  await store?.close();
}

async function followDisk(): Promise<void> {
  await become((await readValue<{ user: User }>(storage, SESSION_KEY))?.user ?? null);
}

export async function restoreSession(): Promise<void> {
  storage.watch((key) => key === SESSION_KEY && void followDisk());
  await followDisk();
}

export async function beginSession(user: User): Promise<void> {
  await writeValue(storage, SESSION_KEY, { user });
  await become(user);
}

/** Takes in what the server says of the signed-in user. */
export async function updateUser(user: User): Promise<void> {
  const known = useSession.getState().user;
  if (known?.id === user.id && JSON.stringify(known) !== JSON.stringify(user))
    await beginSession(user);
}

/** Records that are kept wait for the same account to sign in again; no other can see them. */
export async function endSession(records: 'keep' | 'remove'): Promise<void> {
  const { user } = useSession.getState();
  await storage.remove([SESSION_KEY]);
  await become(null);
  if (user && records === 'remove') await removeUserData(storage, user.id);
}
