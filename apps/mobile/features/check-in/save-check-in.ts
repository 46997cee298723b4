import {
  keepIfUnseen,
  lastOpenMoment,
  scoresToSave,
  taskCompletionId,
  type CheckIn,
  type Draft,
  type LocalDate,
} from '@habit/core';
import { newId } from '@/data/new-id';
import { bucketName } from '@/data/store/buckets';
import type { Edit } from '@/data/store/entry';
import type { RecordStore } from '@/data/store/record-store';
import { liveRecord } from '@/data/store/selectors';
import type { Questions } from './use-questions';

/** A new version of a day's check-in. One whose date has closed is stamped with its last open moment. */
export function checkInEdit(
  store: RecordStore,
  date: LocalDate,
  fields: Partial<CheckIn> & Pick<CheckIn, 'seenVersions'>,
): Edit {
  // Checking in on a day whose check-in was deleted is meant to bring the day back.
  const deleted =
    store.state.getState().buckets[bucketName('checkIns', date)]?.[date]?.record.deletedAt;
  return {
    kind: 'checkIns',
    id: date,
    fields: { ...fields, version: newId() },
    notAfter: lastOpenMoment(date),
    stamp: deleted ? ['updatedAt', 'restoredAt'] : ['updatedAt'],
  };
}

export async function saveCheckIn(
  store: RecordStore,
  date: LocalDate,
  draft: Draft,
  questions: Questions,
): Promise<void> {
  const saved = liveRecord(store.state.getState(), 'checkIns', date);
  const { tasks: ticks, ...answers } = draft;
  const fields = {
    ...answers,
    scores: scoresToSave(questions.areas, draft.scores, saved),
    rules: Object.entries(draft.rules).map(([ruleId, kept]) => ({ ruleId, kept })),
  };
  // Another device or tab may have saved this day since the draft was begun.
  const replaced =
    saved && keepIfUnseen(saved, { ...saved, ...fields, mood: draft.mood ?? saved.mood });
  const completions = questions.tasks.map(({ id }): Edit => ({
    kind: 'taskCompletions',
    id: taskCompletionId(date, id),
    fields: { done: ticks[id] ?? false, provisional: !(id in ticks) },
  }));

  // The check-in goes last, and the draft after it, so that a crash in between loses nothing.
  await store.write(
    ...(replaced
      ? [{ kind: 'replacedCheckIns', id: replaced.id, fields: replaced } satisfies Edit]
      : []),
    ...completions,
    checkInEdit(store, date, fields),
  );
  store.drafts
    .put(date, undefined)
    .catch((error: unknown) => console.warn('A saved draft was not removed', error));
}
