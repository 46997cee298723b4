import type { MemberData } from '@/data/member-context';
import type { RecordStore } from '@/data/store/record-store';
import { unsentEntries } from '@/data/store/selectors';
import { countWaitingImages, uploadWaitingImages } from '@/features/goals/waiting-images';

const LAST_SYNC_MS = 8000;

/** How many changes and images the server doesn't have yet. */
export async function countSendable(store: RecordStore): Promise<number> {
  await store.loadHistory();
  return unsentEntries(store.state.getState()).length + (await countWaitingImages(store.userId));
}

/** Tries to send what is waiting, and counts what is then still on this device alone. */
export async function settleUnsentWork({ store, sync }: MemberData): Promise<number> {
  if ((await countSendable(store)) > 0) {
    // Goals go before their images. Whatever fails or is too slow shows in the count.
    const sent = Promise.allSettled([sync.syncNow().then(() => uploadWaitingImages(store.userId))]);
    await Promise.race([sent, new Promise((resolve) => setTimeout(resolve, LAST_SYNC_MS))]);
  }
  const drafts = Object.keys(store.drafts.state.getState());
  // A damaged value may hold unsent entries, which can still be saved as text.
  const { unreadable } = store.state.getState();
  return (await countSendable(store)) + drafts.length + unreadable.length;
}
