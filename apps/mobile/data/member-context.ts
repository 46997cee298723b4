import { createContext, use } from 'react';
import type { RecordStore } from './store/record-store';
import type { SyncScheduler } from './sync/scheduler';

/** What exists only while someone is signed in. */
export interface MemberData {
  store: RecordStore;
  sync: SyncScheduler;
}

export const MemberContext = createContext<MemberData | null>(null);

export function useMemberData(): MemberData {
  const member = use(MemberContext);
  if (!member) throw new Error('This screen needs a signed-in member');
  return member;
}
