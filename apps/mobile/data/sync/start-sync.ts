import { pull, push } from '@habit/contract/client';
import type { PullPage, PushResult } from '@habit/core';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { deviceTimeZone } from '@/device/time-zone';
import { updateUser } from '../session';
import type { RecordStore } from '../store/record-store';
import { unsentEntries } from '../store/selectors';
import { createSyncScheduler, type SyncScheduler } from './scheduler';
import { syncOnce, type SyncApi } from './sync-pass';

function serverApi(signal: AbortSignal): SyncApi {
  return {
    async pull(cursor) {
      // The contract leaves a record's shape to its kind.
      const page = (await pull({ cursor, timezone: deviceTimeZone() }, { signal })) as PullPage;
      await updateUser(page.user);
      return page;
    },
    push: async (writes) => (await push({ writes }, { signal })).results as PushResult[],
  };
}

export function createSync(store: RecordStore): SyncScheduler {
  return createSyncScheduler((signal) => syncOnce(store, serverApi(signal)));
}

/** Syncs at the start, after each write, on reconnect and on coming to the foreground. Returns the way to stop. */
export function keepInSync(store: RecordStore, scheduler: SyncScheduler): () => void {
  const syncIf = (ready: boolean): void => void (ready && scheduler.syncNow());
  const stops = [
    store.onWrite(scheduler.syncSoon),
    onlineManager.subscribe(syncIf),
    // A phone that is put away may be suspended before the pause after a write is over.
    focusManager.subscribe((focused) =>
      syncIf(focused || unsentEntries(store.state.getState()).length > 0),
    ),
    scheduler.stop,
  ];
  scheduler.syncSoon();
  return () => stops.forEach((stop) => stop());
}
