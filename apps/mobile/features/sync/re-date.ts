import {
  addDays,
  isLive,
  localDateOf,
  replacedCheckInId,
  taskCompletionId,
  wasOpenAt,
  type CheckIn,
  type LocalDate,
} from '@habit/core';
import { bucketName } from '@/data/store/buckets';
import { discarded, edited, type Edit, type Entry } from '@/data/store/entry';
import type { RecordState, RecordStore } from '@/data/store/record-store';
import { datedRecords } from '@/data/store/selectors';
import { checkInEdit } from '@/features/check-in/save-check-in';

export interface DayChoice {
  date: LocalDate;
  why: 'made' | 'before' | 'own';
}

/** The days that a check-in refused for its date can have been meant for. Its stamp is right by now. */
export function likelyDays(checkIn: CheckIn): DayChoice[] {
  const made = localDateOf(Date.parse(checkIn.updatedAt));
  return [
    { date: made, why: 'made' },
    { date: addDays(made, -1), why: 'before' },
    // The clock may have been right then, and wrong only when it synced.
    ...(checkIn.date < made ? [{ date: checkIn.date, why: 'own' } as const] : []),
  ];
}

/** What a day holds once the refused check-in has left its own. */
function without(checkIn: CheckIn, entry: Entry | undefined): Entry | undefined {
  return entry?.record.id === checkIn.id ? discarded(entry) : entry;
}

export function isTaken({ buckets }: RecordState, checkIn: CheckIn, date: LocalDate): boolean {
  const entry = without(checkIn, buckets[bucketName('checkIns', date)]?.[date]);
  return entry !== undefined && isLive(entry.record);
}

/** Ticks that were made under the same wrong date go along. */
function movedTicks(state: RecordState, from: LocalDate, to: LocalDate): Edit[] {
  const ticks = datedRecords(state, 'taskCompletions', from, from).filter(
    ({ done, updatedAt }) => done && from !== to && !wasOpenAt(from, updatedAt),
  );
  return ticks.flatMap(({ id, taskId }): Edit[] => [
    { kind: 'taskCompletions', id: taskCompletionId(to, taskId), fields: { done: true } },
    { kind: 'taskCompletions', id, fields: { done: false } },
  ]);
}

/** Gives a refused check-in another day. If that day has one, it stays, and this is kept beside it. */
export async function reDate(store: RecordStore, checkIn: CheckIn, date: LocalDate): Promise<void> {
  const { mood, wins, mistakes, triggerIds, scores, rules, version } = checkIn;
  const answers = { mood, wins, mistakes, triggerIds, scores, rules };
  const state = store.state.getState();

  function asTheDays(stored: Entry | undefined): Entry {
    const entry = without(checkIn, stored);
    if (entry && isLive(entry.record)) throw new Error('The day has just been given a check-in');
    // Provisional, so that it also gives way to one that this device hasn't heard of.
    const fields = { ...answers, seenVersions: [], provisional: !entry };
    return edited(entry, checkInEdit(store, date, fields), store.clock());
  }

  if (isTaken(state, checkIn, date)) {
    const id = replacedCheckInId({ date, version });
    await store.write({ kind: 'replacedCheckIns', id, fields: answers });
  } else await store.changeEntries([{ kind: 'checkIns', id: date, change: asTheDays }]);
  await store.write(...movedTicks(state, checkIn.date, date));
  // Last, so that a crash leaves it twice rather than not at all.
  await store.changeEntries([
    { kind: 'checkIns', id: checkIn.id, change: (entry) => entry && discarded(entry) },
  ]);
}
