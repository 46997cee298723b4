import {
  addDays,
  isLive,
  localDateOf,
  monthOf,
  type CheckIn,
  type Kind,
  type ScoresByDate,
} from '@habit/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { openDrafts, type Drafts } from '../drafts';
import { createQueue } from '../queue';
import { userPrefix, type Storage } from '../storage';
import { readValue, updateValue, writeValue } from '../stored-value';
import { bucketName, parseBucketName, type Bucket, type Buckets } from './buckets';
import { edited, type Clock, type Edit, type Entry } from './entry';

/** Home and the check-in look no further back than this. */
const RECENT_DAYS = 31;

export interface RecordState {
  buckets: Buckets;
  /** Covers all of history from the first moment, so that the streak needn't wait for it. */
  scores: ScoresByDate;
  /** Until then, dated kinds hold only the recent months. */
  historyLoaded: boolean;
}

export interface SyncPosition {
  cursor?: string;
  /** What to add to the device's clock to get the server's. */
  clockOffset: number;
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
  /** Resolves once no write is under way; later ones are rejected. */
  close(): Promise<void>;
}

function scoresWith(scores: ScoresByDate, buckets: Buckets): ScoresByDate {
  const months = Object.entries(buckets).filter(
    ([name]) => parseBucketName(name).kind === 'checkIns',
  );
  if (months.length === 0) return scores;
  const replaced = new Set(months.map(([name]) => parseBucketName(name).month));
  const next = Object.fromEntries(
    Object.entries(scores).filter(([date]) => !replaced.has(monthOf(date))),
  );
  for (const { record } of months.flatMap(([, bucket]) =>
    Object.values(bucket as Bucket<CheckIn>),
  )) {
    if (isLive(record)) next[record.date] = record.overallScore;
  }
  return next;
}

export async function openRecordStore(
  storage: Storage,
  userId: string,
  deviceNow: () => number = () => Date.now(),
): Promise<RecordStore> {
  const bucketPrefix = `${userPrefix(userId)}records/`;
  const positionKey = `${userPrefix(userId)}sync`;
  const scoresKey = `${userPrefix(userId)}scores`;
  const state = createStore<RecordState>(() => ({ buckets: {}, scores: {}, historyLoaded: false }));
  const writeListeners = new Set<() => void>();
  const queue = createQueue();
  let closed = false;
  let clockOffset = 0;
  let history: Promise<void> | undefined;

  const clock = (): Clock => ({ now: deviceNow() + clockOffset, offset: clockOffset });
  const inTurn = (work: () => Promise<void>): Promise<void> =>
    queue(() => (closed ? Promise.reject(new Error('The store is closed')) : work()));

  function show(buckets: Buckets): void {
    state.setState((shown) => ({
      buckets: { ...shown.buckets, ...buckets },
      scores: scoresWith(shown.scores, buckets),
    }));
  }

  async function storedBucketNames(): Promise<string[]> {
    return (await storage.keys())
      .filter((key) => key.startsWith(bucketPrefix))
      .map((key) => key.slice(bucketPrefix.length));
  }

  async function readBuckets(names: string[]): Promise<Buckets> {
    return Object.fromEntries(
      await Promise.all(
        names.map(async (name) => [
          name,
          (await readValue<Bucket>(storage, bucketPrefix + name)) ?? {},
        ]),
      ),
    );
  }

  async function readPosition(): Promise<SyncPosition> {
    return (await readValue<SyncPosition>(storage, positionKey)) ?? { clockOffset: 0 };
  }

  /** The scores are only a copy, made again from the check-ins at each start, so nothing waits for this. */
  function keepScores(): void {
    queue(async () =>
      closed ? undefined : writeValue(storage, scoresKey, state.getState().scores),
    ).catch((error: unknown) => console.warn('The scores were not cached', error));
  }

  function changeEntries(changes: EntryChange[]): Promise<void> {
    const byBucket = new Map<string, EntryChange[]>();
    for (const each of changes) {
      const name = bucketName(each.kind, each.id);
      if (!byBucket.get(name)?.push(each)) byBucket.set(name, [each]);
    }
    return inTurn(async () => {
      const written: Record<string, Bucket> = {};
      try {
        for (const [name, bucketChanges] of byBucket) {
          written[name] = await updateValue<Bucket>(storage, bucketPrefix + name, (stored) => {
            const bucket = { ...stored };
            for (const { id, change } of bucketChanges) {
              const entry = change(bucket[id]);
              if (entry) bucket[id] = entry;
              else delete bucket[id];
            }
            return bucket;
          });
        }
      } finally {
        if (byBucket.size > 0) show(written);
        if (changes.some(({ kind }) => kind === 'checkIns')) keepScores();
      }
    });
  }

  async function loadHistory(): Promise<void> {
    const isShown = (name: string): boolean => name in state.getState().buckets;
    const older = await readBuckets((await storedBucketNames()).filter((name) => !isShown(name)));
    // A month that was written to in the meantime is newer than what was read.
    show(Object.fromEntries(Object.entries(older).filter(([name]) => !isShown(name))));
    state.setState(({ buckets }) => ({ historyLoaded: true, scores: scoresWith({}, buckets) }));
    keepScores();
  }

  const stopWatching = storage.watch((key) => {
    if (key.startsWith(bucketPrefix))
      void queue(async () => show(await readBuckets([key.slice(bucketPrefix.length)])));
  });

  const firstRecentMonth = monthOf(addDays(localDateOf(deviceNow()), -RECENT_DAYS));
  const isRecent = (name: string): boolean =>
    (parseBucketName(name).month ?? firstRecentMonth) >= firstRecentMonth;
  const [drafts, names, position, scores = {}] = await Promise.all([
    openDrafts(storage, userId),
    storedBucketNames(),
    readPosition(),
    readValue<ScoresByDate>(storage, scoresKey),
  ]);
  clockOffset = position.clockOffset;
  state.setState({ scores });
  show(await readBuckets(names.filter(isRecent)));

  return {
    userId,
    state,
    drafts,
    clock,
    changeEntries,
    readPosition,
    loadHistory: () => (history ??= loadHistory()),
    async write(...edits) {
      await changeEntries(
        edits.map((edit) => ({
          kind: edit.kind,
          id: edit.id,
          change: (entry) => edited(entry, edit, clock()),
        })),
      );
      for (const listener of writeListeners) listener();
    },
    onWrite(listener) {
      writeListeners.add(listener);
      return () => writeListeners.delete(listener);
    },
    changePosition: (change) =>
      inTurn(async () => {
        ({ clockOffset } = await updateValue<SyncPosition>(storage, positionKey, (stored) =>
          change(stored ?? { clockOffset: 0 }),
        ));
      }),
    async close() {
      stopWatching();
      await queue(async () => (closed = true));
    },
  };
}
