import type { Draft, LocalDate } from '@habit/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Queue } from './queue';
import type { Disk, DraftsByDate } from './store/disk';

/** Check-ins that were begun and neither saved nor discarded. They stay on this device. */
export interface Drafts {
  state: StoreApi<DraftsByDate>;
  /** Shows at once, and resolves when it is on disk. Undefined removes the draft. */
  put(date: LocalDate, draft: Draft | undefined): Promise<void>;
  /** Resolves when every draft is on disk. */
  flush(): Promise<void>;
  /** Takes in what is on disk, such as another tab's drafts. */
  reload(): Promise<void>;
}

type Changes = Map<LocalDate, Draft | undefined>;

function withChanges(drafts: DraftsByDate, changes: Changes): DraftsByDate {
  const next = { ...drafts };
  for (const [date, draft] of changes) {
    if (draft) next[date] = draft;
    else delete next[date];
  }
  return next;
}

export function createDrafts(disk: Disk, inTurn: Queue): Drafts {
  const state = createStore<DraftsByDate>(() => ({}));
  /** These stay on the screen even if the disk refuses them, and go with the next write. */
  const unwritten: Changes = new Map();

  /** Takes all that is waiting, so that fast typing on a slow disk builds no backlog. */
  async function flush(): Promise<void> {
    if (unwritten.size === 0) return;
    const changes = new Map(unwritten);
    await disk.updateDrafts((drafts) => withChanges(drafts, changes));
    for (const [date, draft] of changes) {
      if (unwritten.get(date) === draft) unwritten.delete(date);
    }
  }

  return {
    state,
    put(date, draft) {
      unwritten.set(date, draft);
      state.setState((drafts) => withChanges(drafts, unwritten), true);
      return inTurn(flush);
    },
    flush: () => inTurn(flush),
    reload: () =>
      inTurn(async () => state.setState(withChanges(await disk.readDrafts(), unwritten), true)),
  };
}
