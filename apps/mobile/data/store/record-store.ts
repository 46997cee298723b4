import { addDays, localDateOf, monthOf, type Kind, type ScoresByDate } from '@habit/core';
import { groupBy } from '@habit/core/group-by';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDrafts, type Drafts } from '../drafts';
import { createQueue, type Queue } from '../queue';
import type { Storage } from '../storage';
import { bucketName, parseBucketName, type Bucket, type Buckets } from './buckets';
import { bucketIn, DRAFTS, openDisk, POSITION, type SyncPosition } from './disk';
import { edited, type Edit, type Entry } from './entry';
import { scoresWith } from './scores';
import type { Clock } from './unchecked-stamps';

/** Home and the check-in look no further back than this. */
const RECENT_DAYS = 31;

export interface RecordState {
  buckets: Buckets;
  /** Covers all of history from the first moment, so that the streak needn't wait for it. */
  scores: ScoresByDate;
  /** Until then, dated kinds hold only the recent months. */
  historyLoaded: boolean;
  /** False on a new device, until the server's first page is stored. */
  fetched: boolean;
  /** The names of the stored values that were set aside. */
  unreadable: readonly string[];
}

export interface EntryChange {
  kind: Kind;
  id: string;
  /** Returns the entry to store, or undefined to remove it. */
  change(entry: Entry | undefined): Entry | undefined;
}

export interface RecordStore {
  userId: string;
  state: StoreApi<RecordState>;
  drafts: Drafts;
  clock(): Clock;
  loadHistory(): Promise<void>;
  /** Stores the user's edits, in order. Resolves once they are on disk; rejects if they aren't. */
  write(...edits: Edit[]): Promise<void>;
  onWrite(listener: () => void): () => void;
  changeEntries(changes: EntryChange[]): Promise<void>;
  readPosition(): Promise<SyncPosition>;
  changePosition(change: (position: SyncPosition) => SyncPosition): Promise<void>;
  removeUnreadable(): Promise<void>;
  /** Resolves once no write is under way; later ones are rejected. */
  close(): Promise<void>;
}

function withChanges(stored: Bucket, changes: EntryChange[]): Bucket {
  const bucket = { ...stored };
  for (const { id, change } of changes) {
    const entry = change(bucket[id]);
    if (entry) bucket[id] = entry;
    else delete bucket[id];
  }
  return bucket;
}

export async function openRecordStore(
  storage: Storage,
  userId: string,
  deviceNow: () => number = () => Date.now(),
): Promise<RecordStore> {
  const state = createStore<RecordState>(() => ({
    buckets: {},
    scores: {},
    historyLoaded: false,
    fetched: false,
    unreadable: [],
  }));
  const writeListeners = new Set<() => void>();
  const queue = createQueue();
  let closed = false;
  let clockOffset = 0;
  let storedScores: ScoresByDate | undefined;
  let history: Promise<void> | undefined;

  const clock = (): Clock => ({ now: deviceNow() + clockOffset, offset: clockOffset });
  const inTurn: Queue = (work) =>
    queue(() => (closed ? Promise.reject(new Error('The store is closed')) : work()));
  const inBackground = (work: Promise<unknown>): void =>
    void work.catch((error: unknown) => closed || console.warn('The disk failed', error));
  const noteUnreadable = (...names: string[]): void =>
    state.setState(({ unreadable }) => ({ unreadable: [...new Set([...unreadable, ...names])] }));

  const disk = openDisk(storage, userId, {
    bucket: (name) => state.getState().buckets[name],
    drafts: () => drafts.state.getState(),
    noteUnreadable,
  });
  const drafts: Drafts = createDrafts(disk, inTurn);

  /**
   * The stored scores are only a copy, checked against the check-ins at each start. So nothing waits
   * for them, and they are written when history loads and at a sync, not when the user saves.
   */
  function keepScores(): void {
    const { scores } = state.getState();
    if (scores !== storedScores) inBackground(inTurn(() => disk.writeScores(scores)));
    storedScores = scores;
  }

  function show(buckets: Buckets): void {
    const shown = state.getState();
    const scores = scoresWith(shown.scores, buckets);
    state.setState({ buckets: { ...shown.buckets, ...buckets }, scores });
  }

  function follow(position: SyncPosition): SyncPosition {
    const fetched = position.cursor !== undefined;
    clockOffset = position.clockOffset;
    if (fetched !== state.getState().fetched) state.setState({ fetched });
    return position;
  }

  const readPosition = (): Promise<SyncPosition> => inTurn(() => disk.readPosition().then(follow));
  const readBuckets = async (names: string[]): Promise<Buckets> =>
    Object.fromEntries(
      await Promise.all(names.map(async (name) => [name, await disk.readBucket(name)])),
    );

  async function changeEntries(changes: EntryChange[]): Promise<void> {
    if (changes.length === 0) return;
    const byBucket = groupBy(changes, ({ kind, id }) => bucketName(kind, id));
    await inTurn(async () => {
      const written: Record<string, Bucket> = {};
      try {
        for (const [name, own] of byBucket)
          written[name] = await disk.updateBucket(name, (stored) => withChanges(stored, own));
      } finally {
        show(written);
      }
    });
  }

  async function loadHistory(): Promise<void> {
    const isShown = (name: string): boolean => name in state.getState().buckets;
    const older = await readBuckets((await disk.list()).buckets.filter((name) => !isShown(name)));
    // A month that was written to in the meantime is newer than what was read.
    show(Object.fromEntries(Object.entries(older).filter(([name]) => !isShown(name))));
    state.setState({ historyLoaded: true });
    keepScores();
  }

  async function loadRecent(): Promise<void> {
    const firstMonth = monthOf(addDays(localDateOf(deviceNow()), -RECENT_DAYS));
    const isRecent = (name: string): boolean =>
      (parseBucketName(name).month ?? firstMonth) >= firstMonth;
    const [{ buckets, unreadable }, scores] = await Promise.all([disk.list(), disk.readScores()]);
    storedScores = scores;
    state.setState({ scores });
    noteUnreadable(...unreadable);
    show(await readBuckets(buckets.filter(isRecent)));
  }

  const stopWatching = disk.watch((name) => {
    const bucket = bucketIn(name);
    if (bucket) inBackground(inTurn(() => readBuckets([bucket]).then(show)));
    if (name === DRAFTS) inBackground(drafts.reload());
    if (name === POSITION) inBackground(readPosition());
  });
  await Promise.all([inTurn(loadRecent), readPosition(), drafts.reload()]).catch(
    (error: unknown) => {
      stopWatching();
      throw error;
    },
  );

  return {
    userId,
    state,
    drafts,
    clock,
    changeEntries,
    readPosition,
    loadHistory: () =>
      (history ??= loadHistory().catch((error: unknown) => {
        history = undefined;
        throw error;
      })),
    async write(...edits) {
      await changeEntries(
        edits.map((edit) => ({ ...edit, change: (entry) => edited(entry, edit, clock()) })),
      );
      for (const listener of writeListeners) listener();
    },
    onWrite(listener) {
      writeListeners.add(listener);
      return () => writeListeners.delete(listener);
    },
    changePosition: (change) =>
      inTurn(async () => void follow(await disk.updatePosition(change))).then(keepScores),
    async removeUnreadable() {
      await disk.removeUnreadable(state.getState().unreadable);
      state.setState({ unreadable: [] });
    },
    async close() {
      stopWatching();
      await queue(async () => (closed = true));
    },
  };
}
