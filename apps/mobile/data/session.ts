import type { User } from '@habit/core';
import { create } from 'zustand';
import { storage } from '@/device/storage';
import { createQueue } from './queue';
import { removeUserData } from './storage';
import { readValue, updateValue, writeValue } from './stored-value';
import { openRecordStore, type RecordStore } from './store/record-store';

export const SESSION_KEY = 'session';

/** Why the server ended the last sign-in. */
export type Ending = { reason: 'expired'; email: string | null } | { reason: 'deleted' };

interface StoredSession {
  user?: User;
  ending?: Ending;
  /** A user whose data is being removed, so that a crash half-way can't leave it behind. */
  removing?: string;
}

export interface Session {
  /** Kept here and not in the query cache, because the app must open offline with it. */
  user: User | null;
  store: RecordStore | null;
  ending?: Ending;
}

export const useSession = create<Session>(() => ({ user: null, store: null }));

const inTurn = createQueue();

function changeStored(change: (stored: StoredSession) => StoredSession): Promise<unknown> {
  return updateValue<StoredSession>(storage, SESSION_KEY, (stored = {}) => change(stored));
}

/** The disk decides who is signed in, since tabs share it. */
async function takeFromDisk(): Promise<void> {
  const { user, ending, removing } = (await readValue<StoredSession>(storage, SESSION_KEY)) ?? {};
  const { store } = useSession.getState();
  if (user && store?.userId === user.id) return useSession.setState({ user });
  // Always by way of nobody, so that one user's screens and sync stop before the next one's start.
  useSession.setState({ user: null, store: null, ending });
  await store?.close();
  if (removing) {
    await removeUserData(storage, removing);
    await changeStored(({ removing: _, ...rest }) => rest);
  }
  if (user) useSession.setState({ user, store: await openRecordStore(storage, user.id) });
}

function changeSession(write: () => Promise<unknown>): Promise<void> {
  return inTurn(() => write().then(takeFromDisk));
}

/** Catches up with what other tabs have done. */
export function followDisk(): Promise<void> {
  return inTurn(takeFromDisk);
}

export function restoreSession(): Promise<void> {
  storage.watch((key) => key === SESSION_KEY && void followDisk());
  return followDisk();
}

export function currentUserId(): string | undefined {
  return useSession.getState().user?.id;
}

export function beginSession(user: User): Promise<void> {
  return changeSession(() => writeValue(storage, SESSION_KEY, { user }));
}

/** Takes in what the server says of the signed-in user. It never signs anyone back in. */
export async function updateUser(user: User): Promise<void> {
  const known = useSession.getState().user;
  if (known?.id !== user.id || JSON.stringify(known) === JSON.stringify(user)) return;
  await changeSession(() =>
    changeStored((stored) => (stored.user?.id === user.id ? { user } : stored)),
  );
}

/** Records that are kept wait for the same account to sign in again; no other can see them. */
export async function endSession(records: 'keep' | 'remove', ending?: Ending): Promise<void> {
  const userId = currentUserId();
  const removing = records === 'remove' ? userId : undefined;
  await changeSession(() =>
    changeStored((stored) => ({ ...(stored.user?.id === userId ? { ending } : stored), removing })),
  );
}
