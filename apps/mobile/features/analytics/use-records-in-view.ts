import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { toastError } from '@/components/Toast';
import { useRecordStore } from '@/data/records';
import type { RecordState } from '@/data/store/record-store';

/** All of the member's records, followed only while the screen shows: a hidden tab does no work on a save. */
export function useRecordsInView(): RecordState {
  const store = useRecordStore();
  const [records, setRecords] = useState(store.state.getState);
  useFocusEffect(
    useCallback(() => {
      store.loadHistory().catch(toastError);
      setRecords(store.state.getState());
      return store.state.subscribe((state) => setRecords(state));
    }, [store]),
  );
  return records;
}
