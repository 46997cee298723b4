import { draftFrom, type CheckIn, type Draft, type LocalDate } from '@habit/core';
import { remembered } from '@habit/core/remembered';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { toastError } from '@/components/Toast';
import { useRecordStore } from '@/data/records';
import type { RecordStore } from '@/data/store/record-store';
import { liveRecord } from '@/data/store/selectors';

const BLANK = draftFrom(undefined);
// Every question reads the answers at every change, so a saved day is turned into them once.
const answersOf = remembered((saved: CheckIn) => draftFrom(saved));

/** The form's answers: the draft if one was begun, else what is saved. */
export function currentDraft(store: RecordStore, date: LocalDate): Draft {
  const begun = store.drafts.state.getState()[date];
  if (begun) return begun;
  const saved = liveRecord(store.state.getState(), 'checkIns', date);
  return saved ? answersOf(saved) : BLANK;
}

/** Reads one part of the answers, so that moving a slider draws nothing else again. */
export function useAnswer<Value>(date: LocalDate, select: (draft: Draft) => Value): Value {
  const store = useRecordStore();
  function subscribe(changed: () => void): () => void {
    const stops = [store.state.subscribe(changed), store.drafts.state.subscribe(changed)];
    return () => stops.forEach((stop) => stop());
  }
  return useSyncExternalStore(subscribe, () => select(currentDraft(store, date)));
}

export function useChangeAnswers(
  date: LocalDate,
): (change: (draft: Draft) => Partial<Draft>) => void {
  const store = useRecordStore();
  return (change) => {
    const draft = currentDraft(store, date);
    store.drafts.put(date, { ...draft, ...change(draft) }).catch(toastError);
  };
}

export function useHasDraft(date: LocalDate): boolean {
  return useStore(useRecordStore().drafts.state, (drafts) => date in drafts);
}
