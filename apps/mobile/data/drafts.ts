import type { Draft, LocalDate } from '@habit/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { userPrefix, type Storage } from './storage';
import { readValue, updateValue } from './stored-value';

type DraftsByDate = Readonly<Record<LocalDate, Draft>>;

/** Check-ins that were begun and neither saved nor discarded. They stay on this device. */
export interface Drafts {
  state: StoreApi<DraftsByDate>;
  /** Shows at once, and resolves when it is on disk. Undefined removes the draft. */
  put(date: LocalDate, draft: Draft | undefined): Promise<void>;
}

function withDraft(
  drafts: DraftsByDate | undefined,
  date: LocalDate,
  draft: Draft | undefined,
): DraftsByDate {
  const { [date]: _, ...others } = drafts ?? {};
  return draft ? { ...others, [date]: draft } : others;
}

export async function openDrafts(storage: Storage, userId: string): Promise<Drafts> {
  const key = `${userPrefix(userId)}drafts`;
  const stored = (await readValue<DraftsByDate>(storage, key)) ?? {};
  const state = createStore<DraftsByDate>(() => stored);
  return {
    state,
    async put(date, draft) {
      state.setState((drafts) => withDraft(drafts, date, draft), true);
      await updateValue<DraftsByDate>(storage, key, (drafts) => withDraft(drafts, date, draft));
    },
  };
}
