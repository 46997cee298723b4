import { useEffect } from 'react';
import { toastError } from '@/components/Toast';
import { useRecordState, useRecordStore } from '@/data/records';

/** Asks for the older months, and says whether they are there. */
export function useWholeHistory(): boolean {
  const store = useRecordStore();
  useEffect(() => void store.loadHistory().catch(toastError), [store]);
  return useRecordState(({ historyLoaded }) => historyLoaded);
}
