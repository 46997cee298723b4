import type { Draft, LocalDate, ScoresByDate } from '@habit/core';
import { userPrefix, type Storage } from '../storage';
import { readValue, SET_ASIDE, updateValue, writeValue, type Recovery } from '../stored-value';
import type { Bucket } from './buckets';

const RECORDS = 'records/';
export const DRAFTS = 'drafts';
export const POSITION = 'sync';
const SCORES = 'scores';

export type DraftsByDate = Readonly<Record<LocalDate, Draft>>;

export interface SyncPosition {
  cursor?: string;
  /** What to add to the device's clock to get the server's. */
  clockOffset: number;
}

/** One user's stored values. One that can't be read is set aside and made good as far as it can be. */
export interface Disk {
  /** The names of the buckets, and of the values that were set aside with something of the user's in them. */
  list(): Promise<{ buckets: string[]; unreadable: string[] }>;
  readBucket(name: string): Promise<Bucket>;
  updateBucket(name: string, change: (bucket: Bucket) => Bucket): Promise<Bucket>;
  readPosition(): Promise<SyncPosition>;
  updatePosition(change: (position: SyncPosition) => SyncPosition): Promise<SyncPosition>;
  readDrafts(): Promise<DraftsByDate>;
  updateDrafts(change: (drafts: DraftsByDate) => DraftsByDate): Promise<DraftsByDate>;
  readScores(): Promise<ScoresByDate>;
  writeScores(scores: ScoresByDate): Promise<void>;
  removeUnreadable(names: readonly string[]): Promise<void>;
  /** Reports the names of values that another tab has written. Returns the way to stop. */
  watch(listener: (name: string) => void): () => void;
}

/** What is still in memory stands in for a value that goes bad while the app is open. */
export interface Memory {
  bucket(name: string): Bucket | undefined;
  drafts(): DraftsByDate;
  noteUnreadable(name: string): void;
}

/** The bucket that a stored value holds, if it holds one. */
export function bucketIn(name: string): string | undefined {
  return name.startsWith(RECORDS) && !name.endsWith(SET_ASIDE)
    ? name.slice(RECORDS.length)
    : undefined;
}

/** The server answers a cursor that it doesn't know with `reset`. No two are alike, so none is taken for an earlier one. */
const unknownCursor = (): string => `unknown-${Math.random()}`;

const isObject = (value: unknown): boolean => typeof value === 'object' && value !== null;

function isSoundBucket(bucket: Bucket): boolean {
  return Object.entries(bucket).every(
    ([id, entry]) => entry?.record?.id === id && typeof entry.record.updatedAt === 'string',
  );
}

function isSoundDraft(draft: Draft): boolean {
  return (
    isObject(draft) &&
    [draft.scores, draft.rules, draft.tasks].every(isObject) &&
    [draft.wins, draft.mistakes, draft.triggerIds, draft.seenVersions].every(Array.isArray)
  );
}

export function openDisk(storage: Storage, userId: string, memory: Memory): Disk {
  const prefix = userPrefix(userId);

  function stored<Value extends object>(name: string, empty: Value, recovery: Recovery<Value>) {
    return {
      read: async () => (await readValue(storage, prefix + name, recovery)) ?? empty,
      update: (change: (value: Value) => Value) =>
        updateValue(storage, prefix + name, (value) => change(value ?? empty), recovery),
    };
  }

  const position = stored<SyncPosition>(
    POSITION,
    { clockOffset: 0 },
    {
      isSound: ({ cursor = '', clockOffset }) =>
        typeof cursor === 'string' && Number.isFinite(clockOffset),
      replacement: async () => ({ cursor: unknownCursor(), clockOffset: 0 }),
    },
  );
  const scores = stored<ScoresByDate>(
    SCORES,
    {},
    { isSound: (byDate) => Object.values(byDate).every(Number.isFinite) },
  );
  const drafts = stored<DraftsByDate>(
    DRAFTS,
    {},
    {
      isSound: (byDate) => Object.values(byDate).every(isSoundDraft),
      async replacement() {
        memory.noteUnreadable(DRAFTS);
        return memory.drafts();
      },
    },
  );
  const bucket = (name: string) =>
    stored<Bucket>(
      RECORDS + name,
      {},
      {
        isSound: isSoundBucket,
        async replacement() {
          memory.noteUnreadable(RECORDS + name);
          await position.update((known) => ({ ...known, cursor: unknownCursor() }));
          return memory.bucket(name) ?? {};
        },
      },
    );

  return {
    async list() {
      const names = (await storage.keys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length));
      return {
        buckets: names.flatMap((name) => bucketIn(name) ?? []),
        unreadable: names
          .filter((name) => name.endsWith(SET_ASIDE))
          .map((name) => name.slice(0, -SET_ASIDE.length))
          .filter((name) => name !== POSITION && name !== SCORES),
      };
    },
    readBucket: (name) => bucket(name).read(),
    updateBucket: (name, change) => bucket(name).update(change),
    readPosition: position.read,
    updatePosition: position.update,
    readDrafts: drafts.read,
    updateDrafts: drafts.update,
    readScores: scores.read,
    writeScores: (byDate) => writeValue(storage, prefix + SCORES, byDate),
    removeUnreadable: (names) => storage.remove(names.map((name) => prefix + name + SET_ASIDE)),
    watch: (listener) =>
      storage.watch((key) => key.startsWith(prefix) && listener(key.slice(prefix.length))),
  };
}
