import { oneAtATime } from '@habit/core/one-at-a-time';
import { createStore, type StoreApi } from 'zustand/vanilla';

const AFTER_WRITE_MS = 400;
const SLOW_MS = 1500;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

export interface SyncStatus {
  running: boolean;
  /** The pass has run for long enough to be worth a spinner. */
  slow: boolean;
  /** Why the last pass failed; null once one has succeeded. */
  failure: unknown;
}

export interface SyncScheduler {
  status: StoreApi<SyncStatus>;
  /** Resolves once a pass that began after this call has ended, with whether it succeeded. */
  syncNow(): Promise<boolean>;
  /** Waits a moment, so that a burst of writes makes one pass. */
  syncSoon(): void;
  stop(): void;
}

/** Runs one pass at a time, and retries a failed one with growing, jittered pauses. */
export function createSyncScheduler(pass: (signal: AbortSignal) => Promise<void>): SyncScheduler {
  const status = createStore<SyncStatus>(() => ({ running: false, slow: false, failure: null }));
  const stopped = new AbortController();
  const syncNow = oneAtATime(run);
  let failures = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function syncIn(delay: number): void {
    clearTimeout(timer);
    if (!stopped.signal.aborted) timer = setTimeout(() => void syncNow(), delay);
  }

  async function run(): Promise<boolean> {
    if (stopped.signal.aborted) return false;
    clearTimeout(timer);
    status.setState({ running: true });
    const slowTimer = setTimeout(() => status.setState({ slow: true }), SLOW_MS);
    try {
      await pass(stopped.signal);
      failures = 0;
      status.setState({ running: false, slow: false, failure: null });
      return true;
    } catch (failure) {
      syncIn(
        Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2),
      );
      status.setState({ running: false, slow: false, failure });
      return false;
    } finally {
      clearTimeout(slowTimer);
    }
  }

  return {
    status,
    syncNow,
    syncSoon: () => syncIn(AFTER_WRITE_MS),
    stop() {
      stopped.abort();
      clearTimeout(timer);
    },
  };
}
