import {
  inAreaOrder,
  isActiveArea,
  type Area,
  type DatedKind,
  type Kind,
  type LocalDate,
  type RecordOf,
  type ScoresByDate,
  type StandingKind,
} from '@habit/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMemberData } from './member-context';
import type { RecordState, RecordStore } from './store/record-store';
import {
  liveRecord,
  liveRecords,
  monthsBetween,
  recordsBetween,
  recordsById,
} from './store/selectors';

/** For writing: `store.write({ kind, id, fields })`. */
export function useRecordStore(): RecordStore {
  return useMemberData().store;
}

export function useRecordState<Value>(select: (state: RecordState) => Value): Value {
  return useStore(useRecordStore().state, select);
}

export function useRecords<K extends StandingKind>(kind: K): RecordOf<K>[] {
  return useRecordState((state) => liveRecords(state, kind));
}

export function useRecordsById<K extends StandingKind>(kind: K): ReadonlyMap<string, RecordOf<K>> {
  return useRecordState((state) => recordsById(state, kind));
}

export function useRecord<K extends Kind>(kind: K, id: string): RecordOf<K> | undefined {
  return useRecordState((state) => liveRecord(state, kind, id));
}

export function useDatedRecords<K extends DatedKind>(
  kind: K,
  from: LocalDate,
  to: LocalDate,
): RecordOf<K>[] {
  const months = useRecordState(useShallow((state) => monthsBetween(state, kind, from, to)));
  return recordsBetween(months, from, to);
}

export function useScores(): ScoresByDate {
  return useRecordState((state) => state.scores);
}

export function useActiveAreas(): Area[] {
  return useRecords('areas').filter(isActiveArea).sort(inAreaOrder);
}
