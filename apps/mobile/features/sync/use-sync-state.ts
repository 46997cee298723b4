import { takesASlot, type Area, type LimitedKind, type Refusal, type Rule } from '@habit/core';
import { useStore } from 'zustand';
import type { IconName } from '@/components/Icon';
import { colors } from '@/constants/tokens';
import { useMemberData } from '@/data/member-context';
import { useRecords, useRecordState } from '@/data/records';
import { unsentEntries, type UnsentEntry } from '@/data/store/selectors';
import { useKeptImages } from '@/features/goals/kept-images';

export const STATE_LOOKS = {
  synced: { icon: 'check-circle', color: colors.green },
  syncing: { icon: 'refresh-cw', color: colors.textSoft },
  unsent: { icon: 'upload-cloud', color: colors.textSoft },
  notSynced: { icon: 'cloud-off', color: colors.textSoft },
} satisfies Record<string, { icon: IconName; color: string }>;

export interface SyncState {
  state: keyof typeof STATE_LOOKS;
  /** Changes and images that are on this device alone, refused ones included. */
  unsent: number;
  slow: boolean;
  failure: unknown;
}

export function useSyncState(): SyncState {
  const { status } = useMemberData().sync;
  const slow = useStore(status, (now) => now.slow);
  const failure = useStore(status, (now) => now.failure);
  const fetched = useRecordState((now) => now.fetched);
  const unsent =
    useRecordState((now) => unsentEntries(now).length) +
    useKeptImages((kept) => Object.values(kept).filter((image) => image.pickedAt).length);
  const idle = fetched ? 'synced' : 'notSynced';
  return { state: unsent > 0 ? 'unsent' : slow ? 'syncing' : idle, unsent, slow, failure };
}

export interface RefusedEntry extends UnsentEntry {
  refusal: Refusal;
}

export function useRefused(): RefusedEntry[] {
  const buckets = useRecordState((state) => state.buckets);
  return unsentEntries({ buckets }).flatMap((entry) =>
    entry.unsent.refusal ? { ...entry, refusal: entry.unsent.refusal } : [],
  );
}

export interface OverLimit {
  kind: LimitedKind;
  record: Area | Rule;
}

/** What the server archived, until the user restores it or agrees. */
export function useOverLimit(): OverLimit[] {
  const areas = useRecords('areas').map((record) => ({ kind: 'areas' as const, record }));
  const rules = useRecords('rules').map((record) => ({ kind: 'rules' as const, record }));
  return [...areas, ...rules].filter(
    ({ record }) => record.archivedOverLimit && !takesASlot(record),
  );
}
