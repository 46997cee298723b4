import type { Area } from '@habit/core';
import { orderChanges } from '@habit/core/area-list';
import { toastError } from '@/components/Toast';
import { useRecordStore } from '@/data/records';
import type { Edit } from '@/data/store/entry';

/** Stamps the order alone, so that a move can't overwrite another device's edit. */
export function useReorder(): (wanted: Area[]) => Promise<void> {
  const store = useRecordStore();
  return (wanted) =>
    store
      .write(
        ...orderChanges(wanted).map(({ id, order }): Edit => ({
          kind: 'areas',
          id,
          fields: { order },
          stamp: ['orderedAt'],
        })),
      )
      .catch(toastError);
}
