import {
  isLive,
  oldestFirst,
  taskCompletionId,
  type AnyRecord,
  type CheckIn,
  type DatedKind,
  type Kind,
  type LocalDate,
  type RecordOf,
  type StandingKind,
} from '@habit/core';
import { remembered } from '@habit/core/remembered';
import { bucketName, parseBucketName, type Bucket } from './buckets';
import type { Entry, Unsent } from './entry';
import type { RecordState } from './record-store';

const EMPTY: Bucket = {};

/** Buckets never change in place, so what follows from one is worked out once. */
function perBucket<Value>(derive: (bucket: Bucket) => Value): (bucket?: Bucket) => Value {
  const once = remembered(derive);
  return (bucket = EMPTY) => once(bucket);
}

const recordsIn = (bucket: Bucket): AnyRecord[] =>
  Object.values(bucket).map(({ record }) => record);
const liveByAge = perBucket((bucket) => recordsIn(bucket).filter(isLive).sort(oldestFirst));
const liveByDate = perBucket((bucket) =>
  recordsIn(bucket)
    .filter(isLive)
    .sort((a, b) => (a.id < b.id ? -1 : 1)),
);
const byId = perBucket((bucket) => new Map(recordsIn(bucket).map((record) => [record.id, record])));
const unsentIn = perBucket((bucket) => Object.values(bucket).filter((entry) => entry.unsent));

/** Those not deleted, oldest first. */
export function liveRecords<K extends StandingKind>(
  { buckets }: RecordState,
  kind: K,
): RecordOf<K>[] {
  return liveByAge(buckets[kind]) as RecordOf<K>[];
}

/** Deleted ones too, for showing the past under its names. */
export function recordsById<K extends StandingKind>(
  { buckets }: RecordState,
  kind: K,
): ReadonlyMap<string, RecordOf<K>> {
  return byId(buckets[kind]) as Map<string, RecordOf<K>>;
}

export function liveRecord<K extends Kind>(
  { buckets }: RecordState,
  kind: K,
  id: string,
): RecordOf<K> | undefined {
  const record = buckets[bucketName(kind, id)]?.[id]?.record;
  return record && isLive(record) ? (record as RecordOf<K>) : undefined;
}

/** The months of a dated kind that hold the dates from one to another, oldest first. */
export function monthsBetween<K extends DatedKind>(
  { buckets }: RecordState,
  kind: K,
  from: LocalDate,
  to: LocalDate,
): Bucket<RecordOf<K>>[] {
  const [first, last] = [bucketName(kind, from), bucketName(kind, to)];
  return Object.keys(buckets)
    .filter((name) => name >= first && name <= last)
    .sort()
    .map((name) => buckets[name] as Bucket<RecordOf<K>>);
}

/** The live records of those months from one date to another, both included, oldest first. */
export function recordsBetween<R extends RecordOf<DatedKind>>(
  months: Bucket<R>[],
  from: LocalDate,
  to: LocalDate,
): R[] {
  return months
    .flatMap((month) => liveByDate(month) as R[])
    .filter(({ date }) => date >= from && date <= to);
}

export function datedRecords<K extends DatedKind>(
  state: RecordState,
  kind: K,
  from: LocalDate,
  to: LocalDate,
): RecordOf<K>[] {
  return recordsBetween(monthsBetween(state, kind, from, to), from, to);
}

/** The latest check-in before a date, among the months that are loaded. */
export function checkInBefore(state: RecordState, date: LocalDate): CheckIn | undefined {
  for (const month of monthsBetween(state, 'checkIns', '', date).reverse()) {
    const found = (liveByDate(month) as CheckIn[]).filter((checkIn) => checkIn.date < date).at(-1);
    if (found) return found;
  }
  return undefined;
}

export function isTaskDone(state: RecordState, date: LocalDate, taskId: string): boolean {
  return liveRecord(state, 'taskCompletions', taskCompletionId(date, taskId))?.done ?? false;
}

export interface UnsentEntry extends Entry {
  kind: Kind;
  unsent: Unsent;
}

export function unsentEntries({ buckets }: Pick<RecordState, 'buckets'>): UnsentEntry[] {
  return Object.entries(buckets).flatMap(([name, bucket]) =>
    unsentIn(bucket).map(
      (entry) => ({ ...entry, kind: parseBucketName(name).kind }) as UnsentEntry,
    ),
  );
}
